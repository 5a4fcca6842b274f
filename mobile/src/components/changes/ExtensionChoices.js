import { daysBetween } from '@towfolk/domain/dates';
import { formatCount, formatDay, formatPrice } from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Card, LimitedFontScale, Row, Text } from '../ui';

function ExtensionChoice({ booking, extension: { endDate, differenceCents }, selected, onPress }) {
  const title = `+${formatCount(daysBetween(booking.endDate, endDate), 'day')}`;
  const price = differenceCents ? formatPrice(differenceCents) : 'Free';
  const color = selected ? 'brandText' : 'text';
  return (
    <Card
      role="radio"
      aria-checked={selected}
      label={`${title}, ${formatDay(endDate)}, ${price}`}
      gap="xxs"
      selected={selected}
      onPress={onPress}
      style={styles.choice}
    >
      <Text variant="strong" color={color} center>
        {title}
      </Text>
      <Text variant="caption" color="muted" center>
        {formatDay(endDate)}
      </Text>
      <Text variant="section" color={color} center>
        {price}
      </Text>
    </Card>
  );
}

/** `value` is the selected extension's `endDate`. */
export function ExtensionChoices({ booking, extensions, value, onChange }) {
  return (
    <LimitedFontScale>
      <Row align="stretch" role="radiogroup" aria-label="Extra days">
        {extensions.map((extension) => (
          <ExtensionChoice
            key={extension.endDate}
            booking={booking}
            extension={extension}
            selected={extension.endDate === value}
            onPress={() => onChange(extension.endDate)}
          />
        ))}
      </Row>
    </LimitedFontScale>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
