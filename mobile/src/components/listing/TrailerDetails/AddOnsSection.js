import { describeDelivery } from '@towfolk/domain/delivery';
import { formatExtraPrice } from '@towfolk/domain/extras';
import { ListRow, RowGroup, Section, Text } from '../../ui';

/** A reply cached by version 1 has neither `extras` nor `delivery`. */
export function AddOnsSection({ listing: { extras = [], delivery } }) {
  if (extras.length === 0 && !delivery) return null;
  return (
    <Section title="Add at checkout">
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
    </Section>
  );
}
