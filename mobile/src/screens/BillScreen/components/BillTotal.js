import { formatMoney } from '@towfolk/domain/format';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Card, ValueLine } from '../../../components/ui';

export function BillTotal({ price, role }) {
  if (!price.totalCents) return null;
  return (
    <Card>
      <PriceLines price={price} />
      <TotalLine cents={price.totalCents} />
      {role === 'owner' && (
        <ValueLine label="Your share" value={formatMoney(price.payoutCents)} color="good" />
      )}
    </Card>
  );
}
