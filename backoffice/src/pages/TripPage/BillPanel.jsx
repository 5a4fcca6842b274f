import { Badge, Divider, SimpleGrid, Stack, Text } from '@mantine/core';
import { BILL_REVIEW_CAUSES, BILL_STATUSES } from '@towfolk/domain/bills';
import { formatCount, formatMoment, formatMoney } from '@towfolk/domain/format';
import { PhotoGrid } from '../../components/photos/PhotoRow';
import { listCollectionFacts } from '../../components/trips/collectionFacts';
import { Facts, Panel, Quote } from '../../components/ui';
import { joinDetails } from '../../utils/format';

function listLateFacts(bill, { timeZone, delivery }) {
  const formatReturn = (instant, lateDays) =>
    joinDetails(formatMoment(instant, timeZone), formatCount(lateDays, 'day'));
  return {
    Due: formatMoment(bill.dueAt, timeZone),
    ...(delivery && bill.lateDays > 0 && listCollectionFacts(bill.collectionFailedAt, timeZone)),
    'By the phone': bill.recordedAt && formatReturn(bill.recordedAt, bill.recordedLateDays),
    Received: formatReturn(bill.receivedAt, bill.maxLateDays),
    'Late days billed': String(bill.lateDays),
    'Left out, billed earlier':
      bill.earlierLateDays > 0 && formatCount(bill.earlierLateDays, 'day'),
  };
}

const listAmountFacts = ({ lineItems, totalCents, billedCents }) => ({
  ...Object.fromEntries(
    lineItems.map(({ code, label, amountCents }) => [
      code === 'fee' ? `Fee: ${label}` : label,
      formatMoney(amountCents),
    ]),
  ),
  Total: <b>{formatMoney(totalCents)}</b>,
  'First billed': billedCents !== totalCents && formatMoney(billedCents),
});

export function BillPanel({ bill, trip }) {
  const { timeZone, renter } = trip;
  const { label, tone } = BILL_STATUSES[bill.status];
  const { dispute, decision } = bill;
  return (
    <Panel
      title={bill.returnDeniedAt ? 'Bill for a denied return' : 'Host’s bill'}
      aside={<Badge color={tone}>{label}</Badge>}
    >
      <Text size="sm" c="dimmed">
        {joinDetails(
          `Sent ${formatMoment(bill.createdAt, timeZone)}`,
          BILL_REVIEW_CAUSES[bill.reviewCause],
        )}
      </Text>
      <SimpleGrid cols={2} spacing={48} verticalSpacing="lg" style={{ alignItems: 'start' }}>
        <Facts facts={listAmountFacts(bill)} />
        <Facts facts={listLateFacts(bill, trip)} />
        {bill.fees.map(({ id, name, priceCents, photos }) => (
          <Stack key={id} gap="xs">
            <Text fw={600}>{joinDetails(name, formatMoney(priceCents))}</Text>
            <PhotoGrid title={name} photos={photos} columns={3} />
          </Stack>
        ))}
      </SimpleGrid>
      {(dispute || decision) && <Divider />}
      {dispute && (
        <>
          <Quote by={`${renter.name} disputed it ${formatMoment(dispute.at, timeZone)}`}>
            {dispute.reason || 'No reason given.'}
          </Quote>
          <PhotoGrid title={renter.name} photos={dispute.photos} columns={6} />
        </>
      )}
      {decision && (
        <Quote by={`Decided ${formatMoment(decision.at, timeZone)}`}>{decision.reason}</Quote>
      )}
    </Panel>
  );
}
