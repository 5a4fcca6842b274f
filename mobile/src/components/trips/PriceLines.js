import { formatPrice, formatSignedMoney } from '@towfolk/domain/format';
import { Badge, Column, Divider, Row, Text, ValueLine } from '../ui';

/** What a week or month price saves on the day price. Nothing for zero. */
export const SavingBadge = ({ cents }) =>
  cents > 0 ? <Badge tone="good" label={`Saves ${formatPrice(cents)}`} /> : null;

/** Draws the server's `lineItems`, whatever their codes. `children` are further lines. */
export function PriceLines({ price: { lineItems, savingCents }, children }) {
  const rentIndex = lineItems.findIndex(({ code }) => code === 'rent');
  return (
    <Column gap="sm">
      {lineItems.map(({ label, amountCents }, index) => (
        <ValueLine
          key={index}
          label={label}
          badge={index === rentIndex && savingCents > 0 && <SavingBadge cents={savingCents} />}
          value={formatSignedMoney(amountCents)}
          color={amountCents < 0 ? 'good' : 'text'}
        />
      ))}
      {children}
    </Column>
  );
}

export function TotalLine({ label = 'Total', cents, isUpdating }) {
  return (
    <>
      <Divider />
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        <Text variant="total">{isUpdating ? '…' : formatSignedMoney(cents)}</Text>
      </Row>
    </>
  );
}
