import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { space, TONES } from '../../theme';
import { ChangeAnswer } from '../changes/ChangeAnswer';
import { Button, Column, Icon, IconDisc, Tappable, Text } from '../ui';
import { describeTask } from './attentionTasks';

function TaskSummary({ task, detailLineCount = 1, chevron, ...pressProps }) {
  const remainingMs = new Date(task.at) - useNow();
  const { category, title, detail, formatTiming } = describeTask(task);
  const timing = formatTiming?.(remainingMs);
  return (
    <Tappable {...pressProps} style={styles.row}>
      <IconDisc name={category.icon} tone={category.tone} size={36} />
      <Column grow gap="xxs">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={detailLineCount}>
          {timing ? (
            <Text variant="label" color={TONES[category.tone].text}>
              {timing}
            </Text>
          ) : null}
          {timing ? ` · ${detail}` : detail}
        </Text>
      </Column>
      <Icon name={chevron} size={18} color="muted" />
    </Tappable>
  );
}

function ChangeDetails({ bookingId, onOpenTrip }) {
  const { data: booking, isLoading } = useBooking(bookingId);
  return (
    <Column>
      {booking?.openChange && <ChangeAnswer booking={booking} />}
      <Button kind="link" title="Open the trip" compact busy={isLoading} onPress={onOpenTrip} />
    </Column>
  );
}

/** A change expands, to be answered in place. Any other task opens its own screen. */
export function AttentionRow(props) {
  const linkTo = useLinkTo();
  const [isExpanded, setIsExpanded] = useState(false);
  const { task } = props;
  const openTask = () => linkTo(describeTask(task).link);
  if (task.kind !== 'change') {
    return <TaskSummary {...props} chevron="chevron-forward" onPress={openTask} />;
  }
  return (
    <Column>
      <TaskSummary
        {...props}
        chevron={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ChangeDetails bookingId={task.id} onOpenTrip={openTask} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
