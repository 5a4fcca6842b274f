import { MAX_TROUBLE_TEXT_LENGTH } from '@towfolk/domain/support';
import { ChipChoice, Field } from '../../components/form';
import { LoadedScreen, Screen } from '../../components/layout';
import { TROUBLE_OPTIONS } from '../../components/trips/troubleOptions';
import { Button, IconLine, Text } from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { useOnline } from '../../hooks/useOnline';
import { Attachments } from './Attachments';
import { useUrgentTicketForm } from './useUrgentTicketForm';

const TITLE = 'Urgent help';

function UrgentTicket({ booking, kind }) {
  const online = useOnline();
  const report = useUrgentTicketForm(booking, kind);
  const { form, photoPicking, positionReading } = report;
  const footer = (
    <>
      <Button
        title="Send to support"
        busy={form.busy || photoPicking.busy || positionReading.busy}
        onPress={form.submit}
      />
      <Text variant="caption" color="muted" center>
        {online
          ? 'It goes to the front of our queue.'
          : 'It sends once Towfolk is open and online.'}
      </Text>
    </>
  );
  return (
    <Screen title={TITLE} closes footer={footer}>
      <Field
        form={form}
        name="kind"
        label="What happened?"
        as={ChipChoice}
        inPairs
        options={TROUBLE_OPTIONS}
      />
      <Field
        form={form}
        name="text"
        label="What do you need?"
        placeholder="If you paid for a repair, say how much and add the receipt."
        optional
        multiline
        limit={MAX_TROUBLE_TEXT_LENGTH}
      />
      <Attachments report={report} />
      <IconLine icon="warning-outline">
        Support replies in your Inbox. If anyone is hurt or in danger, call 911 first.
      </IconLine>
    </Screen>
  );
}

export function UrgentTicketScreen({ route }) {
  const { bookingId, kind } = route.params;
  return (
    <LoadedScreen title={TITLE} closes query={useBooking(bookingId)} skeleton={[72, 140]}>
      {(booking) => <UrgentTicket booking={booking} kind={kind} />}
    </LoadedScreen>
  );
}
