import { declineSchema, MAX_NOTE_LENGTH } from '@towfolk/domain/trips';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ChipChoice, Field } from '../form';
import { Sheet } from '../layout';
import { Button, Text } from '../ui';

const COMMON_REASONS = [
  { label: 'Not available', value: 'Sorry, the trailer isn’t available on those dates.' },
  { label: 'Can’t meet', value: 'Sorry, I can’t be there for the handover.' },
  { label: 'Needs repair', value: 'Sorry, the trailer needs a repair first.' },
  { label: 'Not a fit', value: 'Sorry, this trailer doesn’t suit your vehicle or load.' },
];

/** Takes the host's reason for `decline(reason)`. `noun` is 'request' or 'change'. */
export function DeclineSheet({ noun, lead, success, decline, open, onClose }) {
  const form = useSchemaForm(declineSchema, {
    defaultValues: { reason: '' },
    save: ({ reason }) => decline(reason).then(onClose),
    refreshes: TRIP_SUBJECTS,
    success,
  });
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={`Decline this ${noun}?`}
      footer={
        <Button title={`Decline ${noun}`} kind="danger" busy={form.busy} onPress={form.submit} />
      }
    >
      <Text color="muted">{`${lead} Pick one, or write your own.`}</Text>
      <Field form={form} name="reason" as={ChipChoice} options={COMMON_REASONS} />
      <Field form={form} name="reason" label="Reason" optional multiline limit={MAX_NOTE_LENGTH} />
    </Sheet>
  );
}
