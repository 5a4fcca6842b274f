import { Badge, Divider, Group, Stack, Text } from '@mantine/core';
import { formatCard } from '@towfolk/domain/cards';
import { formatMoment, formatMoney, formatSignedMoney } from '@towfolk/domain/format';
import { PURPOSE_NAMES } from '@towfolk/domain/payments';
import { sumAmounts } from '@towfolk/domain/pricing';
import { listOutstandingAmounts, listReceiptLines } from '@towfolk/domain/receipts';
import { describeOperation } from '@towfolk/domain/staff';
import { OperationBadge } from '../../components/records/badges';
import { RetryButton } from '../../components/records/RetryButton';
import { Facts, Panel } from '../../components/ui';
import { joinDetails } from '../../utils/format';

const PAYOUT_WAITS = {
  pickup: 'Once the pickup is confirmed',
  account: 'Once there’s a payout account',
  suspension: 'Held while the host is suspended',
  account_change: 'Held after a change of payout account',
};

/** Facts are keyed by label, so lines that share one (a trip's and a bill's tax) are summed. */
function buildAmountFacts(lines) {
  const sumLabel = (label) => sumAmounts(lines.filter((line) => line.label === label));
  return Object.fromEntries(lines.map(({ label }) => [label, formatSignedMoney(sumLabel(label))]));
}

function describeOperationDetails(
  { purpose, chargeId, createdAt, failureReason },
  { receipt, timeZone },
) {
  const charge = receipt.charges.find(({ id }) => id === chargeId);
  const source = joinDetails(
    purpose !== 'trip' && PURPOSE_NAMES[purpose],
    charge && formatCard({ brand: charge.cardBrand, last4: charge.cardLast4 }),
  );
  return `${source}\n${failureReason ?? formatMoment(createdAt, timeZone)}`.trim();
}

const Movement = ({ title, detail, children }) => (
  <Group justify="space-between" align="start" wrap="nowrap">
    <div>
      <Text fw={500}>{title}</Text>
      <Text size="sm" c="dimmed" style={{ whiteSpace: 'pre-line' }}>
        {detail}
      </Text>
    </div>
    {children}
  </Group>
);

const Movements = ({ trip }) => (
  <Stack gap="xs">
    {trip.operations.map((operation) => (
      <Movement
        key={operation.id}
        title={describeOperation(operation)}
        detail={describeOperationDetails(operation, trip)}
      >
        {operation.canRetry ? (
          <RetryButton operation={operation} />
        ) : (
          <OperationBadge status={operation.status} />
        )}
      </Movement>
    ))}
    {trip.payouts
      .filter(({ status }) => status === 'pending')
      .map(({ id, amountCents, waitingFor, releaseAt }) => (
        <Movement
          key={id}
          title={describeOperation({ kind: 'payout', amountCents })}
          detail={PAYOUT_WAITS[waitingFor] ?? formatMoment(releaseAt, trip.timeZone)}
        >
          <Badge color="neutral">To come</Badge>
        </Movement>
      ))}
  </Stack>
);

export const MoneyPanel = ({ trip }) => (
  <Panel title="Money" note={`${trip.payment.cardBrand} •••• ${trip.payment.cardLast4}`}>
    <Facts
      facts={{
        ...buildAmountFacts(listReceiptLines(trip)),
        Total: <b>{formatMoney(sumAmounts(listReceiptLines(trip)))}</b>,
      }}
    />
    <Divider />
    <Facts
      facts={{
        Refunded: trip.receipt.refundedCents > 0 && formatMoney(trip.receipt.refundedCents),
        'The renter has paid': <b>{formatMoney(trip.receipt.paidCents)}</b>,
        ...buildAmountFacts(listOutstandingAmounts(trip)),
      }}
    />
    <Divider />
    <Movements trip={trip} />
  </Panel>
);
