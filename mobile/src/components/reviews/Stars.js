import { formatNumber } from '@towfolk/domain/format';
import { STARS } from '@towfolk/domain/reviews';
import { Icon, Row } from '../ui';

function iconFor(star, value) {
  if (value >= star - 0.25) return 'star';
  return value >= star - 0.75 ? 'star-half' : 'star-outline';
}

export const Stars = ({ value, size = 14 }) => (
  <Row gap="xxs" accessible role="img" aria-label={`${formatNumber(value)} out of 5 stars`}>
    {STARS.map((star) => (
      <Icon key={star} name={iconFor(star, value)} size={size} color="brandText" />
    ))}
  </Row>
);
