import { listKeyFacts, TRAILER_TYPES } from '@towfolk/domain/catalog';
import { describeLocation } from '@towfolk/domain/search';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { space } from '../../../theme';
import { Card, Column, IconLine, Rating, Row, Text } from '../../ui';

export function Headline({ listing, distanceMi }) {
  const { type, title, approxCity } = listing;
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title || 'Untitled trailer'}
      </Text>
      <Row wrap gap={null} style={styles.summary}>
        <Rating of={listing} />
        {type && <Text variant="label">{TRAILER_TYPES[type].name}</Text>}
        {approxCity && (
          <IconLine icon="location-outline">
            {describeLocation({ approxCity, distanceMi })}
          </IconLine>
        )}
        {listing.selfService && <IconLine icon="key-outline">Self-service pickup</IconLine>}
      </Row>
    </Column>
  );
}

export function KeyFacts({ listing }) {
  const isNarrow = useIsNarrowLayout();
  const facts = listKeyFacts(listing);
  if (facts.length === 0) return null;
  const inPairs = facts.length === 4 && isNarrow;
  return (
    <Card gap={null} style={styles.facts}>
      {facts.map(({ label, text }) => (
        <Column key={label} accessible align="center" style={inPairs ? styles.half : styles.fact}>
          <Text variant="strong" center>
            {text}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: space.md, rowGap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, padding: space.sm },
  fact: { flexGrow: 1, paddingHorizontal: space.xs },
  half: { width: '50%' },
});
