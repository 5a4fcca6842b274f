import { formatCount } from '@towfolk/domain/format';
import { STAR_NAMES, STARS } from '@towfolk/domain/reviews';
import { Star } from '../../../components/reviews/Stars';
import { Column, Row, Tappable, Text } from '../../../components/ui';
import { styles } from '../ReviewScreen.styles';

export function StarPicker({ value, onChange, error }) {
  const captionColor = value ? 'text' : 'muted';
  return (
    <Column align="center" gap="xs">
      <Row gap={null} role="radiogroup" aria-label="Stars">
        {STARS.map((stars) => (
          <Tappable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            label={`${formatCount(stars, 'star')}, ${STAR_NAMES[stars]}`}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Star fill={Number(stars <= value)} size={36} />
          </Tappable>
        ))}
      </Row>
      <Text variant="strong" color={error ? 'bad' : captionColor} aria-live="polite">
        {error ?? STAR_NAMES[value] ?? 'Tap a star'}
      </Text>
    </Column>
  );
}
