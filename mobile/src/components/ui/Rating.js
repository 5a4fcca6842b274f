import { formatCount } from '@towfolk/domain/format';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The rating `of` a listing or a person. */
export function Rating({ of: { ratingAvg, ratingCount } }) {
  if (!ratingCount)
    return (
      <Text variant="label" color="brandText">
        New
      </Text>
    );
  const stars = ratingAvg.toFixed(1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${stars} stars, ${formatCount(ratingCount, 'review')}`}
    >
      <Icon name="star" size={13} color="brandText" />
      <Text variant="label">{`${stars} (${ratingCount})`}</Text>
    </Row>
  );
}
