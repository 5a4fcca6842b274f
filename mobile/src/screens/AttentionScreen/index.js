import { AttentionRow } from '../../components/hosting/AttentionRow';
import { getTaskKey } from '../../components/hosting/attentionTasks';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState, RowGroup } from '../../components/ui';
import { useAttention } from '../../hooks/useHosting';

export function AttentionScreen() {
  return (
    <Screen title="Needs you now" scroll={false}>
      <PagedList
        query={useAttention()}
        keyExtractor={getTaskKey}
        renderRow={(task) => (
          <RowGroup>
            <AttentionRow key={getTaskKey(task)} task={task} detailLineCount={2} />
          </RowGroup>
        )}
        skeleton={[68, 68, 68]}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="good"
            title="You’re all caught up"
            message="Requests, handovers and messages show here when they need you."
          />
        }
      />
    </Screen>
  );
}
