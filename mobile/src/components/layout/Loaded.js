import { useOnline } from '../../hooks/useOnline';
import { EmptyState, Skeleton } from '../ui';
import { Screen } from './Screen';

/** What stands in for a query that has no data yet: offline, an error with Retry, or a skeleton. */
export function Pending({ query, skeleton }) {
  const online = useOnline();
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="No connection"
        message="This isn’t saved on your phone yet. It loads when you’re back online."
      />
    );
  }
  if (!query.isError) return <Skeleton heights={skeleton} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={query.error.isTemporary ? 'That didn’t load' : 'We can’t show this'}
      message={query.error.message}
      action={{ title: 'Retry', kind: 'secondary', busy: query.isFetching, onPress: query.refetch }}
    />
  );
}

/** Renders `children(data)` once there is data, cached or fresh. `skeleton` lists block heights. */
export function Loaded({ query, skeleton, children }) {
  return query.data === undefined ? (
    <Pending query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

/** Loaded for a whole screen: `children(data)` returns its own Screen. */
export function LoadedScreen({ query, skeleton, children, ...screen }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...screen}>
      <Pending query={query} skeleton={skeleton} />
    </Screen>
  );
}
