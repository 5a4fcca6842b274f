import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone, formatPastDay } from '@towfolk/domain/format';
import { View } from 'react-native';
import { Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../ConversationScreen.styles';

function LabeledRule({ label, color }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="eyebrow" color={color} role="heading" aria-level={2}>
        {label}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

export function DayDivider({ row }) {
  const today = dayIn(useNow(), getDeviceTimeZone());
  const dayLabel = formatPastDay(row.day, today);
  if (row.startsUnread) return <LabeledRule label={`${dayLabel} · New`} color="brandText" />;
  return <LabeledRule label={dayLabel} color="muted" />;
}

export const NewDivider = () => <LabeledRule label="New messages" color="brandText" />;

export function EventLine({ row }) {
  return (
    <View style={useStyles().event}>
      <Text variant="label" color="muted" center>
        {row.message.text}
      </Text>
    </View>
  );
}
