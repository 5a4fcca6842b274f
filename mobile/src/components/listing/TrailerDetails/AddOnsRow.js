import { describeDelivery } from '@towfolk/domain/delivery';
import { formatExtraPrice } from '@towfolk/domain/extras';
import { formatFacts } from '@towfolk/domain/format';
import { ListRow, RowGroup, Text } from '../../ui';
import { SheetRow } from './SheetRow';

export function AddOnsRow({ extras, delivery }) {
  const detail = formatFacts([delivery && 'Delivery', ...extras.map(({ name }) => name)]);
  return (
    <SheetRow icon="bag-add-outline" title="Add at checkout" detail={detail}>
      <RowGroup>
        {delivery && (
          <ListRow
            icon="car-outline"
            title="Delivery and collection"
            detail={describeDelivery(delivery)}
          />
        )}
        {extras.map((extra) => (
          <ListRow
            key={extra.id}
            icon="bag-add-outline"
            title={extra.name}
            trailing={<Text>{formatExtraPrice(extra)}</Text>}
          />
        ))}
      </RowGroup>
    </SheetRow>
  );
}
