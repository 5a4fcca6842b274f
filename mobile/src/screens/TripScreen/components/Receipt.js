import { formatMoney } from '@towfolk/domain/format';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Card, Column, IconLine, Section, ValueLine } from '../../../components/ui';
import { CoverageLine } from '../../../components/trips/CoverageLine';

function standingOf({ payment, totalCents, refundCents }) {
  const card = `${payment.cardBrand} ending in ${payment.cardLast4}`;
  if (payment.state === 'released') {
    return {
      credit: { label: 'Hold released', cents: totalCents },
      total: 'You paid',
      note: `Nothing was charged to your ${card}.`,
    };
  }
  if (payment.state === 'charged') {
    return {
      credit: refundCents > 0 && { label: 'Refund', cents: refundCents },
      total: 'You paid',
      note: `${refundCents ? 'Charged and refunded' : 'Charged'} to your ${card}.`,
    };
  }
  return { total: 'On hold', note: `This is a hold on your ${card}, not a charge.` };
}

export function Receipt({ booking }) {
  const { credit, total, note } = standingOf(booking);
  return (
    <Section title="Receipt">
      <Card>
        <PriceLines price={booking}>
          {credit && (
            <ValueLine label={credit.label} value={`−${formatMoney(credit.cents)}`} color="good" />
          )}
        </PriceLines>
        <TotalLine label={total} cents={booking.totalCents - (credit?.cents ?? 0)} />
        <Column gap="xs">
          <IconLine icon="card-outline">{note}</IconLine>
          <CoverageLine booking={booking} />
        </Column>
      </Card>
    </Section>
  );
}
