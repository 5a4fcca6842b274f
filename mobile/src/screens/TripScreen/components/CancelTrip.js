import { formatMoney } from '@towfolk/domain/format';
import {
  cancelSchema,
  FREE_CANCEL_HOURS,
  LATE_REFUND_PERCENT,
  MAX_NOTE_LENGTH,
} from '@towfolk/domain/trips';
import { useState } from 'react';
import { Field } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { CancellationPolicy } from '../../../components/trips/CancellationPolicy';
import { TotalLine } from '../../../components/trips/PriceLines';
import { Button, Card, Column, Text, ValueLine } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { TRIP_SUBJECTS } from '../../../hooks/useBookings';
import { useOnline } from '../../../hooks/useOnline';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { payments } from '../../../services/payments';
import { confirm } from '../../../stores/question';
import { DenyPickup } from './DenyPickup';

function WithdrawRequest({ booking, disabled }) {
  const withdrawal = useAction(() => payments.void(booking.id, { role: 'renter' }), {
    refreshes: TRIP_SUBJECTS,
    success: 'Request withdrawn',
  });

  async function withdrawRequest() {
    const isSure = await confirm({
      title: 'Withdraw your request?',
      message: `It costs nothing. We release the ${formatMoney(booking.totalCents)} hold on your card.`,
      confirmLabel: 'Withdraw request',
      cancelLabel: 'Keep waiting',
      destructive: true,
    });
    if (isSure) withdrawal.run();
  }

  return (
    <Button
      title="Cancel request"
      kind="danger"
      busy={withdrawal.busy}
      disabled={disabled}
      onPress={withdrawRequest}
    />
  );
}

function explainRefund({ role, cancellation, otherPerson, lateFeeWaived, changedLateAt }) {
  if (role === 'owner') {
    return `${otherPerson.name} gets a full refund, you earn nothing, and the dates open again.`;
  }
  if (lateFeeWaived) return 'This trailer was in doubt for your trip, so you get everything back.';
  const lateCause = changedLateAt
    ? `You changed this trip within ${FREE_CANCEL_HOURS} hours of its pickup`
    : `Pickup is within ${FREE_CANCEL_HOURS} hours`;
  return cancellation.late
    ? `${lateCause}, so you get back ${LATE_REFUND_PERCENT}% of the rent, and every other charge in full.`
    : `Pickup is more than ${FREE_CANCEL_HOURS} hours away, so you get everything back.`;
}

function CancelPaidTrip({ booking, disabled }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { refundCents, keptCents, keptTaxCents } = booking.cancellation;
  const isRenter = booking.role === 'renter';
  const form = useSchemaForm(cancelSchema, {
    defaultValues: { reason: '' },
    save: ({ reason }) => payments.refund(booking.id, { refundCents, reason }).then(close),
    refreshes: TRIP_SUBJECTS,
    success: 'Trip cancelled',
  });
  const footer = (
    <>
      <Button
        title={`Cancel and refund ${formatMoney(refundCents)}`}
        kind="danger"
        busy={form.busy}
        onPress={form.submit}
      />
      <Button title="Keep the trip" kind="secondary" onPress={close} />
    </>
  );
  return (
    <Column gap="md">
      {isRenter && (
        <CancellationPolicy
          price={booking}
          startsAt={booking.startsAt}
          timeZone={booking.timeZone}
        />
      )}
      <Button title="Cancel trip" kind="danger" disabled={disabled} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={close} title="Cancel this trip?" footer={footer}>
        <Text color="muted">{explainRefund(booking)}</Text>
        <Card>
          <ValueLine
            label={isRenter ? 'You paid' : 'They paid'}
            value={formatMoney(booking.totalCents)}
          />
          {booking.refundCents > 0 && (
            <ValueLine label="Refunded earlier" value={formatMoney(booking.refundCents)} />
          )}
          {keptCents > 0 && <ValueLine label="The host keeps" value={formatMoney(keptCents)} />}
          {keptTaxCents > 0 && <ValueLine label="Tax on that" value={formatMoney(keptTaxCents)} />}
          <TotalLine label={isRenter ? 'Your refund' : 'Their refund'} cents={refundCents} />
        </Card>
        <Field form={form} name="reason" label="Reason" optional limit={MAX_NOTE_LENGTH} />
      </Sheet>
    </Column>
  );
}

const getCancelControl = ({ status }) =>
  status === 'requested' ? WithdrawRequest : CancelPaidTrip;

export function CancelTrip({ booking }) {
  const online = useOnline();
  const canCancel = booking.actions.includes('cancel');
  if (!canCancel && !booking.actions.includes('denyPickup')) return null;
  const CancelControl = canCancel ? getCancelControl(booking) : DenyPickup;
  // A cached booking's refund may be out of date, so it is not offered offline.
  return (
    <Column gap="sm">
      <CancelControl booking={booking} disabled={!online} />
      {!online && (
        <Text variant="caption" color="muted" center>
          {`${canCancel ? 'Cancelling' : 'Telling support'} needs a connection.`}
        </Text>
      )}
    </Column>
  );
}
