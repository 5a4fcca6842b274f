import { MAX_REPORT_LENGTH, REPORT_REASONS } from '@towfolk/domain/chat';
import { useReportForm } from '../../hooks/useReportForm';
import { ChipChoice, Field } from '../form';
import { Sheet } from '../layout';
import { Button, Text } from '../ui';

const reasonsAbout = (subject) =>
  Object.entries(REPORT_REASONS)
    .filter(([, { about }]) => about.includes(subject))
    .map(([value, { label }]) => ({ value, label }));

/** Reports a listing, or a person. With a `conversationId`, the agent can read that thread. */
export function ReportSheet({ open, onClose, listingId, personId, conversationId }) {
  const subject = listingId ? 'listing' : 'person';
  const form = useReportForm({ listingId, personId, conversationId }, () => {
    onClose();
    form.reset();
  });
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={`Report this ${subject}`}
      footer={<Button title="Send report" busy={form.busy} onPress={form.submit} />}
    >
      <Text color="muted">
        {`Only our support team sees your report${conversationId ? ', along with this conversation' : ''}. In an emergency, call 911.`}
      </Text>
      <Field
        form={form}
        name="reason"
        as={ChipChoice}
        label="What’s wrong?"
        options={reasonsAbout(subject)}
      />
      <Field
        form={form}
        name="details"
        label="What happened"
        optional={form.watch('reason') !== 'other'}
        multiline
        limit={MAX_REPORT_LENGTH}
      />
    </Sheet>
  );
}
