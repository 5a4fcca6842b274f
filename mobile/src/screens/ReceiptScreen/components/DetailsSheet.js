import { receiptDetailsSchema } from '@towfolk/domain/receipts';
import { saveReceiptDetails } from '../../../api/receipts';
import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { RECEIPTS_SUBJECT } from '../useReceipt';

const toFormValues = ({ companyName, jobReference }) => ({ companyName, jobReference });

export function DetailsSheet({ bookingId, details, open, onClose }) {
  const form = useSchemaForm(receiptDetailsSchema, {
    defaultValues: toFormValues(details),
    save: (values) => saveReceiptDetails(bookingId, values),
    refreshes: [RECEIPTS_SUBJECT],
    success: 'Receipt updated',
    onSuccess(savedDetails) {
      form.reset(toFormValues(savedDetails));
      onClose();
    },
  });
  useLeaveGuard(form.formState.isDirty);
  const footer = (
    <SubmitFooter
      title="Save"
      note="Your host doesn’t see these."
      busy={form.busy}
      onPress={form.submit}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title="Company and job reference" footer={footer}>
      <Field
        form={form}
        name="companyName"
        label="Company name"
        optional
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('jobReference')}
      />
      <Field
        form={form}
        name="jobReference"
        label="Job reference"
        optional
        placeholder="A job name or PO number"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
