import { BRAKES, describeSpecs } from '@towfolk/domain/catalog';
import { formatNumber, formatPounds } from '@towfolk/domain/format';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { RowGroup, Section, ValueLine } from '../../ui';

export function listSpecs(listing) {
  const { type, emptyWeightLb, deckWidthIn, axles, brakes } = listing;
  return [
    ...(type ? describeSpecs(listing) : []),
    { label: 'Deck width', text: deckWidthIn && `${formatNumber(deckWidthIn)} in` },
    { label: 'Empty weight', text: emptyWeightLb && formatPounds(emptyWeightLb) },
    { label: 'Axles', text: axles && formatNumber(axles) },
    { label: 'Brakes', text: BRAKES[brakes] },
  ].filter(({ text }) => text);
}

export function Specs({ specs }) {
  if (specs.length === 0) return null;
  return (
    <Section title="Specs">
      <RowGroup>
        {specs.map(({ label, text }) => (
          <View key={label} accessible style={styles.spec}>
            <ValueLine label={label} value={text} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ spec: { paddingVertical: space.md } });
