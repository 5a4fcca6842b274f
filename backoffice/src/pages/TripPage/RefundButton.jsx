import { Alert } from '@mantine/core';
import { IconReceiptRefund } from '@tabler/icons-react';
import { formatMoney } from '@towfolk/domain/format';
import { refundFormSchema } from '@towfolk/domain/staff';
import { useRef } from 'react';
import { refundTrip } from '../../api/trips';
import { DollarsInput } from '../../components/form/DollarsInput';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { useAgentLimit } from '../../hooks/useAgentLimit';

export function RefundButton({ trip }) {
  // A refund that goes out while the dialog is open stops this one once, so the agent can't miss it.
  const refundedWhenOpened = useRef();
  const noteRefunded = (cents) => (refundedWhenOpened.current = cents);

  const findLimitMessage = useAgentLimit();
  const schema = refundFormSchema(trip.refundableCents);

  function findBlocker(form) {
    const { data: amountCents } = schema.shape.amountCents.safeParse(form.watch('amountCents'));
    return amountCents && findLimitMessage(trip.refundCents + amountCents);
  }

  const save = (refund) =>
    refundTrip(trip.id, { ...refund, refundedCents: refundedWhenOpened.current }).catch(
      (refusal) => {
        if (refusal.code === 'refund_changed') noteRefunded(refusal.refundedCents);
        throw refusal;
      },
    );

  return (
    <ReasonDialog
      label="Refund"
      icon={IconReceiptRefund}
      title={`Refund ${trip.renter.name}?`}
      explanation="It goes back to their card at Towfolk’s cost. The host’s payout stays the same."
      readers="The renter will read this."
      confirm="Send refund"
      schema={schema}
      findBlocker={findBlocker}
      defaultValues={{ amountCents: '' }}
      onOpen={() => noteRefunded(trip.refundCents)}
      save={save}
      done="The refund is on its way."
    >
      {(form) => (
        <>
          {trip.refundCents > 0 && (
            <Alert color="waiting">
              This trip already has {formatMoney(trip.refundCents)} in refunds.
            </Alert>
          )}
          <DollarsInput
            label="Amount"
            description={`At most ${formatMoney(trip.refundableCents)}`}
            data-autofocus
            {...form.field('amountCents')}
          />
        </>
      )}
    </ReasonDialog>
  );
}
