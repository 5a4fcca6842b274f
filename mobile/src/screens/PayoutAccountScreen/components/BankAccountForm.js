import { ACCOUNT_CHANGE_HOLD_HOURS, BANK_ACCOUNT_TYPES } from '@towfolk/domain/payouts';
import { ChipChoice, Field, optionsOf } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Button, Column, IconLine, Text } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useBankAccountForm } from '../../../hooks/usePayouts';
import { useViewer } from '../../../stores/session';

const DIGITS = { inputMode: 'numeric', autoComplete: 'off', autoCorrect: false };

export function BankAccountForm({ title, account, onSaved }) {
  const viewer = useViewer();
  const form = useBankAccountForm({ account, defaultHolder: viewer.name, onSaved });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={title}
      footer={<Button title="Save account" busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="sm">
        <Text variant="title">Where should we pay you?</Text>
        <Text color="muted">
          {account
            ? `To keep your money safe, payouts wait ${ACCOUNT_CHANGE_HOLD_HOURS} hours after you replace an account that works.`
            : 'Any US checking or savings account. Payouts that were waiting for it go out when you save.'}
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
        name="accountType"
        as={ChipChoice}
        label="Account type"
        options={optionsOf(BANK_ACCOUNT_TYPES)}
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
