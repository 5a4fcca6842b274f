import { useNavigation } from '@react-navigation/native';
import { formatDayRange, formatFullDay } from '@towfolk/domain/format';
import { hasIdExpired, MIN_AGE_YEARS } from '@towfolk/domain/verification';
import { useWindowDimensions } from 'react-native';
import { Screen, useGoBack } from '../../../components/layout';
import {
  Badge,
  Button,
  Column,
  IconDisc,
  Illustration,
  ListRow,
  Notice,
  RowGroup,
  Text,
} from '../../../components/ui';
import { ID_STATUS_LOOKS } from '../../../components/account/idStatusLooks';
import { useNow } from '../../../hooks/useNow';
import { useSaveCheckoutInRoute, useWaitingCheckout } from '../../../hooks/useWaitingCheckout';
import { useViewer } from '../../../stores/session';
import { SCREEN_TITLE } from '../shots';
import { useStyles } from '../VerificationScreen.styles';

// The drawing gives way on a short phone, so that the words stay in view.
const ART_WIDTH_PER_HEIGHT = 0.3;

function StatusPage({ illustration, status, title, message, footer, children }) {
  return (
    <Screen title={SCREEN_TITLE} closes footer={footer}>
      <Column gap="xl" style={useStyles().status}>
        <Column align="center" gap="sm" aria-live="polite">
          <Illustration
            name={illustration}
            width={useWindowDimensions().height * ART_WIDTH_PER_HEIGHT}
          />
          {status && <Badge {...ID_STATUS_LOOKS[status]} />}
          <Text variant="title" center role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="muted" center>
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}

const Point = ({ icon, tone, ...row }) => (
  <ListRow leading={<IconDisc name={icon} tone={tone} />} {...row} />
);

const CheckoutPoint = ({ checkout: { title, startDate, endDate }, tone }) => (
  <Point
    icon="calendar"
    tone={tone}
    title={title}
    detail={`${startDate ? formatDayRange(startDate, endDate) : 'Saved'} · Not booked yet`}
  />
);

const StartPage = ({ title, message, onStart }) => (
  <StatusPage
    illustration="idCard"
    title={title}
    message={message}
    footer={<Button title="Start verification" onPress={onStart} />}
  >
    <RowGroup>
      <Point icon="card" title="A photo of your ID" detail="License, state ID or passport" />
      <Point icon="happy" title="A quick selfie" detail="To show that the ID is yours" />
      <Point icon="lock-closed" title="Kept private" detail="Only our support team sees them" />
    </RowGroup>
  </StatusPage>
);

export const IdIntroduction = ({ onStart }) => (
  <StartPage
    title="Verify your ID"
    message={`Everyone who books or lists on Towfolk is verified and ${MIN_AGE_YEARS} or over, so you always know who you’re meeting.`}
    onStart={onStart}
  />
);

export function IdRenewal({ onStart }) {
  const viewer = useViewer();
  const verb = hasIdExpired(viewer, useNow()) ? 'expired' : 'expires';
  return (
    <StartPage
      title="Add a new ID"
      message={`Yours ${verb} on ${formatFullDay(viewer.idExpiresOn)}. To book, you need one that lasts until the trip ends.`}
      onStart={onStart}
    />
  );
}

export function IdInReview() {
  useSaveCheckoutInRoute();
  const checkout = useWaitingCheckout();
  const outcome = useViewer().verified ? 'It replaces your old ID' : 'Booking and listing unlock';
  return (
    <StatusPage
      illustration="idInReview"
      status="pending"
      title="We’re checking your ID"
      message={
        checkout
          ? 'You can close the app. We’ll notify you, and bring you back to this trailer.'
          : 'This screen updates by itself. You can also leave, and we’ll notify you.'
      }
      footer={<Button title="Keep browsing" kind="secondary" onPress={useGoBack()} />}
    >
      <RowGroup>
        <Point icon="checkmark" tone="good" title="Photos received" />
        <Point
          icon="time"
          tone="waiting"
          title="A person compares them"
          detail="Our team works seven days a week"
        />
        {checkout ? (
          <CheckoutPoint checkout={checkout} tone="neutral" />
        ) : (
          <Point icon="lock-closed" tone="neutral" title={outcome} />
        )}
      </RowGroup>
    </StatusPage>
  );
}

export function IdVerified({ onStart }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { idExpiresOn } = useViewer();
  const checkout = useWaitingCheckout();

  function openCheckout() {
    const { listingId, startDate, endDate } = checkout;
    // Returns to a checkout below this screen, with its choices, or else replaces this screen.
    navigation.popTo('Checkout', startDate ? { listingId, startDate, endDate } : { listingId });
  }

  const footer = checkout ? (
    <Button title="Continue booking" onPress={openCheckout} />
  ) : (
    <Button title="Done" onPress={goBack} />
  );
  return (
    <StatusPage
      illustration="trust"
      status="verified"
      title="You’re verified"
      message="People now see “ID verified” beside your name."
      footer={footer}
    >
      <RowGroup>
        {checkout ? (
          <CheckoutPoint checkout={checkout} tone="good" />
        ) : (
          <Point icon="calendar" tone="good" title="Book any trailer" />
        )}
        <Point icon="key" tone="good" title="List your own for free" />
        {idExpiresOn && (
          <Point
            icon="card"
            tone="neutral"
            title="Add a new ID"
            detail={`Yours expires on ${formatFullDay(idExpiresOn)}`}
            onPress={onStart}
          />
        )}
      </RowGroup>
    </StatusPage>
  );
}

export function IdRejected({ onStart }) {
  const navigation = useNavigation();
  const footer = (
    <>
      <Button title="Try again" onPress={onStart} />
      <Button
        title="Talk to support"
        kind="link"
        onPress={() => navigation.navigate('ContactSupport')}
      />
    </>
  );
  return (
    <StatusPage
      illustration="idRejected"
      status="rejected"
      title="We couldn’t verify your ID"
      message="New photos usually fix it, and you can send them right away."
      footer={footer}
    >
      <Notice tone="bad" title="What our team found" message={useViewer().idRejectReason} />
    </StatusPage>
  );
}
