import { useLinkTo } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space, TONES } from '../../theme';
import { Column, Icon, IconDisc, Tappable, Text } from '../ui';
import { describeTask } from './attentionTasks';

export function AttentionRow({ task, detailLineCount = 1 }) {
  const linkTo = useLinkTo();
  const remainingMs = new Date(task.at) - useNow();
  const { category, title, detail, link, formatTiming } = describeTask(task);
  const timing = formatTiming?.(remainingMs);
  return (
    <Tappable onPress={() => linkTo(link)} style={styles.row}>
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
      <Icon name="chevron-forward" size={18} color="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
