import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Column, Icon, IconDisc, Row, Text } from '../ui';

export function SummaryCard({ icon, tone, title, lines, onPress, children }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={36} />
        <Column grow gap="xxs">
          <Text variant="strong">{title}</Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
          {children}
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm, paddingLeft: space.md } });
