import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { RowGroup, Section, ValueLine } from '../../ui';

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
