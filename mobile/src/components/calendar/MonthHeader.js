import { formatMonth, WEEKDAY_NAMES } from '@towfolk/domain/format';
import { Column, IconButton, Row, Text } from '../ui';

function TurnButton({ onPress, ...props }) {
  return (
    <IconButton
      disabled={!onPress}
      color={onPress ? 'text' : 'fieldLine'}
      onPress={onPress}
      {...props}
    />
  );
}

/** An arrow without its handler is disabled. */
export function MonthHeader({ month, onEarlier, onLater }) {
  return (
    <Column gap="xs">
      <Row>
        <TurnButton icon="chevron-back" label="Previous month" onPress={onEarlier} />
        <Text variant="strong" center grow aria-live="polite">
          {formatMonth(month)}
        </Text>
        <TurnButton icon="chevron-forward" label="Next month" onPress={onLater} />
      </Row>
      <Row gap={null} aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" color="muted" center grow maxFontSizeMultiplier={1.3}>
            {name.slice(0, 2)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
