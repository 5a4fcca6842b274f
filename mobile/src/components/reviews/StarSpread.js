import { formatCount, formatNumber } from '@towfolk/domain/format';
import { STARS } from '@towfolk/domain/reviews';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Column, ProgressBar, Row, Text } from '../ui';
import { Stars } from './Stars';

const BEST_FIRST = [...STARS].reverse();

function SpreadLine({ stars, count, total }) {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
    >
      <Text variant="label" style={styles.stars}>
        {stars}
      </Text>
      <Column grow aria-hidden>
        <ProgressBar value={count / total} />
      </Column>
      <Text variant="caption" color="muted" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

/** The average, beside how many reviews gave each number of stars. */
export function StarSpread({ summary: { ratingAvg, ratingCount, starCounts } }) {
  return (
    <Card>
      <Row gap="gutter">
        <Column align="center" gap="xs">
          <Text variant="total">{ratingAvg.toFixed(1)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" color="muted">
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column grow>
          {BEST_FIRST.map((stars) => (
            <SpreadLine
              key={stars}
              stars={stars}
              count={starCounts[stars - 1]}
              total={ratingCount}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stars: { minWidth: space.md },
  count: { minWidth: space.xl, textAlign: 'right' },
});
