import { useNavigation } from '@react-navigation/native';
import { AttentionRow } from '../../../components/hosting/AttentionRow';
import { Button, Column, Row, RowGroup, Text } from '../../../components/ui';
import { useAttention } from '../../../hooks/useHosting';

const TASKS_SHOWN = 3;

export function NeedsYou() {
  const navigation = useNavigation();
  const { data: tasks, hasNextPage, isError, refetch } = useAttention();
  if (!tasks && isError)
    return <Button kind="link" title="Your to-dos didn’t load. Retry" onPress={refetch} />;
  if (!tasks?.length) return null;
  const hasMore = tasks.length > TASKS_SHOWN;
  return (
    <Column gap={hasMore ? null : 'sm'}>
      <Row spread>
        <Text variant="section" role="heading" aria-level={2}>
          Needs you now
        </Text>
        {hasMore && (
          <Button
            kind="link"
            compact
            title={`See all ${tasks.length}${hasNextPage ? '+' : ''}`}
            onPress={() => navigation.navigate('Attention')}
          />
        )}
      </Row>
      <RowGroup>
        {tasks.slice(0, TASKS_SHOWN).map((task) => (
          <AttentionRow key={task.id} task={task} />
        ))}
      </RowGroup>
    </Column>
  );
}
