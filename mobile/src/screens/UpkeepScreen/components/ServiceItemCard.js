import { formatFacts, formatFullDay, formatPrice } from '@towfolk/domain/format';
import { SERVICE_KIND_NAMES } from '@towfolk/domain/maintenance';
import { Badge, IconDisc, ListRow, Row, RowGroup, Text } from '../../../components/ui';
import { SERVICE_ICONS } from '../serviceIcons';

function renderTrailing({ doneOn, costCents }) {
  if (!doneOn)
    return (
      <Row>
        <Badge label="To do" tone="brand" />
      </Row>
    );
  return costCents ? <Text variant="strong">{formatPrice(costCents)}</Text> : undefined;
}

export function ServiceItemCard({ item, onPress }) {
  const { kind, description, doneOn, bookingId } = item;
  const kindName = SERVICE_KIND_NAMES[kind] ?? SERVICE_KIND_NAMES.other;
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconDisc
            name={SERVICE_ICONS[kind] ?? SERVICE_ICONS.other}
            tone={doneOn ? 'neutral' : 'brand'}
            size={36}
          />
        }
        title={description || kindName}
        detail={formatFacts([
          description && kindName,
          doneOn ? formatFullDay(doneOn) : bookingId && 'From a return',
        ])}
        trailing={renderTrailing(item)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
