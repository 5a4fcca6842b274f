import { useNavigation } from '@react-navigation/native';
import { preventLineBreaks } from '@towfolk/domain/format';
import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { AttentionRow } from '../../../components/hosting/AttentionRow';
import { getTaskKey, summarizeTasks } from '../../../components/hosting/attentionTasks';
import { Button, Icon, RowGroup, Section, Tappable, Text } from '../../../components/ui';
import { useAttention } from '../../../hooks/useHosting';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useStyles } from '../HostScreen.styles';

/** The number of task rows that keeps the dashboard's tabs near the middle of the screen. */
const getRowLimit = (windowHeight) => (windowHeight < 800 ? 1 : 2);

/** Counts `tasks` by category, so that low-ranked ones stay visible. A narrow layout shows the first few. */
function OverflowRow({ tasks, hasNextPage }) {
  const navigation = useNavigation();
  const maxLineCount = useIsNarrowLayout() ? 2 : undefined;
  const counts = summarizeTasks(tasks);
  return (
    <Tappable
      label={`See all. Also waiting: ${counts.map(({ label }) => label).join(', ')}`}
      onPress={() => navigation.navigate('Attention')}
      style={useStyles().overflowRow}
    >
      <Text variant="caption" color="muted" grow numberOfLines={maxLineCount}>
        <Text variant="label">{`${tasks.length}${hasNextPage ? '+' : ''} more`}</Text>
        {counts.map(({ label, tone }) => (
          <Fragment key={label}>
            {'\u00a0· '}
            <Text variant="caption" color={tone === 'bad' ? 'bad' : 'muted'}>
              {preventLineBreaks(label)}
            </Text>
          </Fragment>
        ))}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Tappable>
  );
}

export function NeedsYou() {
  const { data: tasks, hasNextPage, isError, refetch } = useAttention();
  const rowLimit = getRowLimit(useWindowDimensions().height);
  if (!tasks && isError)
    return <Button kind="link" title="Your to-dos didn’t load. Retry" onPress={refetch} />;
  if (!tasks?.length) return null;
  // One task past the limit takes no more height than the overflow row would.
  const rowCount = tasks.length > rowLimit + 1 ? rowLimit : tasks.length;
  return (
    <Section title="Needs you now">
      <RowGroup>
        {tasks.slice(0, rowCount).map((task) => (
          <AttentionRow key={getTaskKey(task)} task={task} />
        ))}
        {tasks.length > rowCount && (
          <OverflowRow tasks={tasks.slice(rowCount)} hasNextPage={hasNextPage} />
        )}
      </RowGroup>
    </Section>
  );
}
