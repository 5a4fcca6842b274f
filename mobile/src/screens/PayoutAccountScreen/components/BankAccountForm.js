import { payoutAccountSchema } from '@towfolk/domain/payouts';
import { savePayoutAccount } from '../../../api/payouts';
import { Field } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, Column, IconLine, Text } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useViewer } from '../../../stores/session';

const DIGITS = { inputMode: 'numeric', autoComplete: 'off', autoCorrect: false };

export function BankAccountForm({ title, holder, onSaved }) {
  const viewer = useViewer();
  const form = useSchemaForm(payoutAccountSchema, {
    defaultValues: { holder: holder ?? viewer.name, routingNumber: '', accountNumber: '' },
    save: savePayoutAccount,
    refreshes: ['payouts', 'hosting', 'me'],
    success: 'Payout account saved',
    onSuccess: onSaved,
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={title}
      footer={<Button title="Save account" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text variant="title">Where should we pay you?</Text>
        <Text color="muted">
          Any US checking or savings account. Payouts that were waiting for it go out when you save.
        </Text>
      </Column>
      <Field
        form={form}
        name="holder"
        label="Account holder"
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="routingNumber"
        label="Routing number"
        hint="The 9 digits at the bottom left of a check."
        {...DIGITS}
      />
      <Field
        form={form}
        name="accountNumber"
        label="Account number"
        onSubmitEditing={form.submit}
        {...DIGITS}
      />
      <IconLine icon="lock-closed">Towfolk keeps only the name and the last four digits.</IconLine>
    </Screen>
  );
}
