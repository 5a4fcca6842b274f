import { Card, Column, Icon, IconDisc, Row, Text } from '../ui';

export function SummaryCard({ icon, tone, title, lines, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={44} />
        <Column grow gap="xs">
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
