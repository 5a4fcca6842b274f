import { formatStartingPrice, splitAddressZip } from '@towfolk/domain/delivery';
import { formatExtraPrice } from '@towfolk/domain/extras';
import { CheckRow } from '../../../components/form';
import { Button, Column, Row, Text } from '../../../components/ui';

export function ExtraRow({ checkout: { choices, changeChoices }, extra }) {
  const { extraIds = [] } = choices;
  const otherIds = extraIds.filter((id) => id !== extra.id);
  return (
    <CheckRow
      label={extra.name}
      trailing={<Text variant="strong">{formatExtraPrice(extra)}</Text>}
      value={extraIds.includes(extra.id)}
      onChange={(isChecked) =>
        changeChoices({ extraIds: isChecked ? [...otherIds, extra.id] : otherIds })
      }
    />
  );
}

const DELIVERY_LABEL = 'Deliver it to me';

export function DeliveryRow({ checkout: { listing, delivery } }) {
  if (!delivery.destination) {
    const price = (
      <Text variant="caption" color="muted">
        {formatStartingPrice(listing.delivery)}
      </Text>
    );
    return <CheckRow label={DELIVERY_LABEL} trailing={price} onChange={delivery.openSheet} />;
  }
  const { deliveryAddress, deliveryZip } = delivery.destination;
  return (
    <Row>
      <Column grow>
        <CheckRow
          value
          label={DELIVERY_LABEL}
          detail={`${splitAddressZip(deliveryAddress).address} · ${deliveryZip}`}
          onChange={delivery.clearDestination}
        />
      </Column>
      {listing.delivery && (
        <Button
          kind="link"
          compact
          title="Edit"
          label="Edit address"
          onPress={delivery.openSheet}
        />
      )}
    </Row>
  );
}
