import { formatFacts, formatSignedMoney } from '@towfolk/domain/format';
import { listPayments } from '@towfolk/domain/receipts';
import { TotalLine } from '../../../components/trips/PriceLines';
import { Badge, Card, Column, IconLine, LimitedFontScale, Row, Text } from '../../../components/ui';

const NOTES_BY_STATUS = {
  held: 'A hold isn’t a charge. It becomes one only if the host accepts.',
  capturing: 'We’re waiting for your bank to confirm the charge.',
  pending: 'A refund counts here once your bank confirms it.',
  delayed: 'Your refund hasn’t gone through yet. We’re on it, and you don’t need to do anything.',
};

function Payment({ payment: { name, state, date, card, amountCents } }) {
  return (
    <Column gap="xxs" accessible>
      <Row align="flex-start">
        <LimitedFontScale>
          <Row wrap grow>
            <Text variant="strong">{name}</Text>
            <Badge {...state} />
          </Row>
          <Text variant="strong">{formatSignedMoney(amountCents)}</Text>
        </LimitedFontScale>
      </Row>
      <Text variant="caption" color="muted">
        {formatFacts([date, card])}
      </Text>
    </Column>
  );
}

export function PaymentsCard({ booking }) {
  const { charges, refunds, paidCents } = booking.receipt;
  const payments = listPayments(booking);
  const notes = new Set([...charges, ...refunds].map(({ status }) => NOTES_BY_STATUS[status]));
  return (
    <Card>
      {payments.length === 0 && <Text>The hold is released, and nothing was charged.</Text>}
      {payments.map((payment) => (
        <Payment key={payment.id} payment={payment} />
      ))}
      <TotalLine label="You paid" cents={paidCents} />
      {[...notes].filter(Boolean).map((note) => (
        <IconLine key={note} icon="time-outline">
          {note}
        </IconLine>
      ))}
    </Card>
  );
}
