import { Badge, Divider, Group, Stack, Text } from '@mantine/core';
import { formatCount, formatMoment, formatMoney, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { describeOperation } from '@towfolk/domain/staff';
import { OperationBadge } from '../../components/records/badges';
import { RetryButton } from '../../components/records/RetryButton';
import { Facts, Panel } from '../../components/ui';

const PAYOUT_WAITS = {
  pickup: 'Once the pickup is confirmed',
  account: 'Once there’s a payout account',
};

const ifAny = (cents) => cents > 0 && formatMoney(cents);

const Movement = ({ title, detail, children }) => (
  <Group justify="space-between" align="start" wrap="nowrap">
    <div>
      <Text fw={500}>{title}</Text>
      <Text size="sm" c="dimmed">
        {detail}
      </Text>
    </div>
    {children}
  </Group>
);

const Movements = ({ trip: { operations, payouts, timeZone } }) => (
  <Stack gap="xs">
    {operations.map((operation) => (
      <Movement
        key={operation.id}
        title={describeOperation(operation)}
        detail={operation.failureReason ?? formatMoment(operation.createdAt, timeZone)}
      >
        {operation.needsAttention ? (
          <RetryButton operation={operation} />
        ) : (
          <OperationBadge status={operation.status} />
        )}
      </Movement>
    ))}
    {payouts
      .filter(({ status }) => status === 'pending')
      .map(({ id, amountCents, waitingFor, releaseAt }) => (
        <Movement
          key={id}
          title={describeOperation({ kind: 'payout', amountCents })}
          detail={PAYOUT_WAITS[waitingFor] ?? formatMoment(releaseAt, timeZone)}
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
        [`${formatPrice(trip.dayPriceCents)} × ${formatCount(trip.days, 'day')}`]: formatMoney(
          trip.subtotalCents,
        ),
        [`Coverage: ${COVERAGE_TIERS[trip.coverageTier].name}`]: formatMoney(trip.coverageCents),
        'Service fee': formatMoney(trip.serviceFeeCents),
        Total: <b>{formatMoney(trip.totalCents)}</b>,
        Refunded: ifAny(trip.refundCents),
        'Renter still owes': ifAny(trip.balanceDueCents),
      }}
    />
    <Divider />
    <Movements trip={trip} />
  </Panel>
);
