import { declineSchema, MAX_NOTE_LENGTH } from '@towfolk/domain/trips';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { payments } from '../../services/payments';
import { ChipChoice, Field } from '../form';
import { Sheet } from '../layout';
import { Button, Text } from '../ui';

const COMMON_REASONS = [
  { label: 'Not available', value: 'Sorry, the trailer isn’t available on those dates.' },
  { label: 'Can’t meet', value: 'Sorry, I can’t be there for the handover.' },
  { label: 'Needs repair', value: 'Sorry, the trailer needs a repair first.' },
  { label: 'Not a fit', value: 'Sorry, this trailer doesn’t suit your vehicle or load.' },
];

export function DeclineSheet({ booking, open, onClose }) {
  const form = useSchemaForm(declineSchema, {
    defaultValues: { reason: '' },
    save: ({ reason }) => payments.void(booking.id, { role: 'owner', reason }).then(onClose),
    refreshes: TRIP_SUBJECTS,
    success: 'Request declined',
  });
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Decline this request?"
      footer={
        <Button title="Decline request" kind="danger" busy={form.busy} onPress={form.submit} />
      }
    >
      <Text color="muted">
        {`${booking.otherPerson.name} pays nothing and sees your reason. Pick one, or write your own.`}
      </Text>
      <Field form={form} name="reason" as={ChipChoice} options={COMMON_REASONS} />
      <Field form={form} name="reason" label="Reason" optional multiline limit={MAX_NOTE_LENGTH} />
    </Sheet>
  );
}
