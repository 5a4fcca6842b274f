import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useReceiptDetailsForm } from '../useReceipt';

const toFormValues = ({ companyName, jobReference }) => ({ companyName, jobReference });

export function DetailsSheet({ bookingId, details, open, onClose }) {
  const form = useReceiptDetailsForm(bookingId, toFormValues(details), (savedDetails) => {
    form.reset(toFormValues(savedDetails));
    onClose();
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
