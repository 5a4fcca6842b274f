import { formatNumber } from '@towfolk/domain/format';
import { STARS } from '@towfolk/domain/reviews';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '../ui';

/** `fill` runs from 0 to 1. Amber alone is too faint on white, so the outline carries the contrast. */
export function Star({ fill, size }) {
  const isLit = fill >= 0.25;
  return (
    <View>
      {isLit && (
        <Icon
          name={fill >= 0.75 ? 'star' : 'star-half'}
          size={size}
          color="brand"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Icon name="star-outline" size={size} color={isLit ? 'brandText' : 'muted'} />
    </View>
  );
}

export const Stars = ({ value }) => (
  <Row gap="xxs" accessible role="img" aria-label={`${formatNumber(value)} out of 5 stars`}>
    {STARS.map((star) => (
      <Star key={star} fill={value - star + 1} size={16} />
    ))}
  </Row>
);
