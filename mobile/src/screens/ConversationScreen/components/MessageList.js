import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { IconButton } from '../../../components/ui';
import { useStyles } from '../ConversationScreen.styles';
import { MessageBubble } from './MessageBubble';
import { DayDivider, EventLine, NewDivider } from './ThreadLines';
import { ThreadStart } from './ThreadStart';

const ROWS = { day: DayDivider, new: NewDivider, event: EventLine, message: MessageBubble };
const STAY_AT_THE_LATEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const isFarFromEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
  contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;

export function MessageList({ conversation, rows, query, lastUnsentId }) {
  const styles = useStyles();
  const list = useRef(null);
  const [scrolledAway, setScrolledAway] = useState(false);
  const [openPhoto, setOpenPhoto] = useState(null);

  useEffect(() => {
    if (lastUnsentId) list.current.scrollToEnd();
  }, [lastUnsentId]);

  function renderRow({ item }) {
    const ThreadLine = ROWS[item.type];
    return <ThreadLine row={item} conversation={conversation} onOpenPhoto={setOpenPhoto} />;
  }

  return (
    <View style={styles.list}>
      <FlashList
        // The list starts from its end only when it mounts with its rows.
        key={query.data ? 'loaded' : 'loading'}
        ref={list}
        role="log"
        tabIndex={0}
        aria-label="Messages"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={<ThreadStart conversation={conversation} query={query} />}
        maintainVisibleContentPosition={STAY_AT_THE_LATEST}
        onStartReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setScrolledAway(isFarFromEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
      {scrolledAway && (
        <IconButton
          kind="floating"
          icon="arrow-down"
          label="Go to the latest message"
          onPress={() => list.current.scrollToEnd()}
          style={styles.toLatest}
        />
      )}
      <PhotoViewer photos={[openPhoto]} index={0} onClose={() => setOpenPhoto(null)} />
    </View>
  );
}
