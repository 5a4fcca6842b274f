import { Checkbox, NativeSelect, Stack, Textarea } from '@mantine/core';
import { IconReceipt } from '@tabler/icons-react';
import { billDecisionSchema, priceBill, selectUpheldItems } from '@towfolk/domain/bills';
import { formatCount, formatMoney } from '@towfolk/domain/format';
import { decideBill } from '../../api/bills';
import { ActionDialog } from '../../components/form/ActionDialog';
import { Consequences } from '../../components/form/Consequences';
import { joinDetails } from '../../utils/format';

function listConsequences({ bill, priceTerms }, decision) {
  const { totalCents, payoutCents } = priceBill(priceTerms, selectUpheldItems(bill, decision));
  return { 'The renter pays': formatMoney(totalCents), 'The host gets': formatMoney(payoutCents) };
}

function DecisionFields({ trip, form }) {
  const { bill } = trip;
  const decision = form.watch();
  return (
    <>
      {bill.lateDays > 0 && (
        <NativeSelect
          label="Late days that stand"
          description={`By the phone’s time, the return has ${formatCount(bill.recordedLateDays, 'late day')}.`}
          data={Array.from({ length: bill.lateDays + 1 }, (_, count) => String(count))}
          value={String(decision.lateDays)}
          onChange={(event) => form.setValue('lateDays', Number(event.target.value))}
        />
      )}
      {bill.fees.length > 0 && (
        <Checkbox.Group
          label="Fees that stand"
          value={decision.feeIds}
          onChange={(feeIds) => form.setValue('feeIds', feeIds)}
        >
          <Stack gap="xs" mt="xs">
            {bill.fees.map(({ id, name, priceCents }) => (
              <Checkbox key={id} value={id} label={joinDetails(name, formatMoney(priceCents))} />
            ))}
          </Stack>
        </Checkbox.Group>
      )}
      <Consequences facts={listConsequences(trip, decision)} />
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
    schema={billDecisionSchema}
    defaultValues={{
      lateDays: trip.bill.lateDays,
      feeIds: trip.bill.fees.map(({ id }) => id),
      reason: '',
    }}
    save={(decision) => decideBill(trip.id, decision)}
    done="The bill is decided, and both people are told."
  >
    {(form) => <DecisionFields trip={trip} form={form} />}
  </ActionDialog>
);
