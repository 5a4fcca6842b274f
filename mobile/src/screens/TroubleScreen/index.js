import { useNavigation } from '@react-navigation/native';
import { TROUBLE_KINDS } from '@towfolk/domain/support';
import { useState } from 'react';
import { ChipChoice } from '../../components/form';
import { NumberedSteps } from '../../components/help/PassageBody';
import { LoadedScreen, Screen } from '../../components/layout';
import { TROUBLE_OPTIONS } from '../../components/trips/troubleOptions';
import { Button, Card, Column, Text } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { RoadsideFacts } from './components/RoadsideFacts';
import { SupportRequests } from './components/SupportRequests';
import { TroubleActions } from './components/TroubleActions';

const TITLE = 'Trouble on the road';

function Trouble({ booking }) {
  const navigation = useNavigation();
  const [kind, setKind] = useState('flat');
  const footer = (
    <Button
      title="Get urgent help"
      icon="help-buoy"
      onPress={() => navigation.navigate('UrgentTicket', { bookingId: booking.id, kind })}
    />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Column gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          Get to safety first
        </Text>
        <Text color="muted">If anyone is hurt or in danger, call 911.</Text>
      </Column>
      <TroubleActions booking={booking} />
      <SupportRequests bookingId={booking.id} />
      <Card gap="lg">
        <ChipChoice
          inPairs
          label="What happened?"
          options={TROUBLE_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <NumberedSteps steps={TROUBLE_KINDS[kind].steps} />
      </Card>
      <RoadsideFacts booking={booking} />
    </Screen>
  );
}

export function TroubleScreen({ route }) {
  return (
    <LoadedScreen title={TITLE} query={useBooking(route.params.bookingId)} skeleton={[60, 72, 280]}>
      {(booking) => <Trouble booking={booking} />}
    </LoadedScreen>
  );
}
