import { NativeSelect, Textarea } from '@mantine/core';
import { IconReceipt } from '@tabler/icons-react';
import {
  buildBillDecision,
  createBillDecisionFormSchema,
  priceBill,
  selectUpheldItems,
} from '@towfolk/domain/bills';
import { formatCount, formatMoney } from '@towfolk/domain/format';
import { asTypedDollars } from '@towfolk/domain/input';
import { decideBill } from '../../api/bills';
import { ActionDialog } from '../../components/form/ActionDialog';
import { Consequences } from '../../components/form/Consequences';
import { DollarsInput } from '../../components/form/DollarsInput';

function listConsequences({ bill, priceTerms }, values) {
  const decision = buildBillDecision(bill.fees, values);
  const { totalCents, payoutCents } = priceBill(priceTerms, selectUpheldItems(bill, decision));
  return { 'The renter pays': formatMoney(totalCents), 'The host gets': formatMoney(payoutCents) };
}

function DecisionFields({ trip, form }) {
  const { bill } = trip;
  const typed = form.watch();
  const parsed = createBillDecisionFormSchema(bill.fees).omit({ reason: true }).safeParse(typed);
  return (
    <>
      {bill.lateDays > 0 && (
        <NativeSelect
          label="Late days that stand"
          description={`By the phone’s time, the return has ${formatCount(bill.recordedLateDays, 'late day')}.`}
          data={Array.from({ length: bill.lateDays + 1 }, (_, count) => String(count))}
          value={String(typed.lateDays)}
          onChange={(event) => form.setValue('lateDays', Number(event.target.value))}
        />
      )}
      {bill.fees.map(({ id, name, priceCents }, index) => (
        <DollarsInput
          key={id}
          label={`${name}: amount that stands`}
          description={`The host billed ${formatMoney(priceCents)}. Enter less to lower it, or 0 to drop it.`}
          {...form.field(`feeAmounts.${index}`)}
        />
      ))}
      {parsed.success && <Consequences facts={listConsequences(trip, parsed.data)} />}
      <Textarea
        label="Reason"
        description="Both people will read this."
        minRows={3}
        maxRows={8}
        {...form.field('reason')}
      />
    </>
  );
}

export const DecideBillButton = ({ trip }) => (
  <ActionDialog
    label="Decide bill"
    icon={IconReceipt}
    button={{ variant: 'filled' }}
    title="Decide this bill"
    explanation="What stands is charged to the trip’s card, or becomes a balance. This can’t be undone."
    confirm="Send decision"
    schema={createBillDecisionFormSchema(trip.bill.fees)}
    defaultValues={{
      lateDays: trip.bill.lateDays,
      feeAmounts: trip.bill.fees.map(({ priceCents }) => asTypedDollars(priceCents)),
      reason: '',
    }}
    save={(values) => decideBill(trip.id, buildBillDecision(trip.bill.fees, values))}
    done="The bill is decided, and both people are told."
  >
    {(form) => <DecisionFields trip={trip} form={form} />}
  </ActionDialog>
);
