import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useOnline';
import { space, useColors } from '../../theme';
import { Button } from '../ui';
import { Pending } from './Loaded';
import { useBottomRoom } from './useBottomRoom';

// A far jump can mount 200 rows at once, and by default FlashList keeps them all for reuse.
const MAX_RECYCLED_ROW_COUNT = 15;

const Gap = () => <View style={styles.gap} />;

function MoreRows({ query }) {
  const { muted } = useColors();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={muted} style={styles.more} />;
  if (!query.isFetchNextPageError) return null;
  return <Button kind="link" title="More didn’t load. Retry" onPress={query.fetchNextPage} />;
}

/** An endless list of a usePagedQuery, with only the rows in view mounted. `rows` replaces its items. */
export function PagedList({
  query,
  rows = query.data,
  refetch = query.refetch,
  renderRow,
  header,
  empty,
  skeleton,
  minContentHeight,
  ...props
}) {
  const online = useOnline();
  const pull = useAction(async () => online && refetch());
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={query.data ? empty : <Pending query={query} skeleton={skeleton} />}
      ListFooterComponent={<MoreRows query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1.5}
      refreshing={pull.busy}
      onRefresh={pull.run}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        minHeight: minContentHeight,
        paddingHorizontal: space.gutter,
        paddingTop: space.xs,
        paddingBottom: useBottomRoom(),
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { gap: space.md, paddingBottom: space.md },
  more: { padding: space.lg },
});
