import { useNavigation } from '@react-navigation/native';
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

export const IdIntroduction = ({ onStart }) => (
  <StatusPage
    illustration="idCard"
    title="Verify your ID"
    message="Everyone who books or lists on Towfolk does this once, so you always know who you’re meeting."
    footer={<Button title="Start verification" onPress={onStart} />}
  >
    <RowGroup>
      <Point icon="card" title="A photo of your ID" detail="License, state ID or passport" />
      <Point icon="happy" title="A quick selfie" detail="To show that the ID is yours" />
      <Point icon="lock-closed" title="Kept private" detail="Only our support team sees them" />
    </RowGroup>
  </StatusPage>
);

export function IdInReview() {
  return (
    <StatusPage
      illustration="idInReview"
      status="pending"
      title="We’re checking your ID"
      message="This screen updates by itself. You can also leave, and we’ll notify you."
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
        <Point icon="lock-closed" tone="neutral" title="Booking and listing unlock" />
      </RowGroup>
    </StatusPage>
  );
}

export function IdVerified() {
  return (
    <StatusPage
      illustration="trust"
      status="verified"
      title="You’re verified"
      message="People now see “ID verified” beside your name."
      footer={<Button title="Done" onPress={useGoBack()} />}
    >
      <RowGroup>
        <Point icon="calendar" tone="good" title="Book any trailer" />
        <Point icon="key" tone="good" title="List your own for free" />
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
