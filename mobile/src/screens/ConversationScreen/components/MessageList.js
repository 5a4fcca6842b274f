import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { CountBadge, IconButton } from '../../../components/ui';
import { useStyles } from '../ConversationScreen.styles';
import { MessageBubble } from './MessageBubble';
import { DayDivider, EventLine, NewDivider } from './ThreadLines';
import { ThreadStart } from './ThreadStart';

const ROWS = { day: DayDivider, new: NewDivider, event: EventLine, message: MessageBubble };
const NEAR_THE_LATEST = 160;
const KEEP_THE_READING_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_THE_LATEST };
const SCREENS_MOUNTED = 5;

const showLatest = (list) => list.current.scrollToOffset({ offset: 0 });

/**
 * An inverted list, so that older pages join at its far end and move nothing in view. FlashList
 * can't invert, and it loses the reader's place when rows are put in front.
 */
export function MessageList({ conversation, thread }) {
  const { rows, query, lastUnsentId, isScrolledAway, setIsScrolledAway } = thread;
  const { unreadCount } = conversation;
  const styles = useStyles();
  const list = useRef(null);
  const [openPhoto, setOpenPhoto] = useState(null);

  useEffect(() => {
    if (lastUnsentId) showLatest(list);
  }, [lastUnsentId]);

  function renderRow({ item }) {
    const ThreadLine = ROWS[item.type];
    return <ThreadLine row={item} conversation={conversation} onOpenPhoto={setOpenPhoto} />;
  }

  return (
    <View style={styles.list}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        ListFooterComponent={<ThreadStart conversation={conversation} query={query} />}
        ListFooterComponentStyle={styles.start}
        initialNumToRender={16}
        windowSize={SCREENS_MOUNTED}
        maintainVisibleContentPosition={KEEP_THE_READING_PLACE}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > NEAR_THE_LATEST)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
      />
      {isScrolledAway && (
        <IconButton
          kind="floating"
          icon="arrow-down"
          label={`Go to the latest message${unreadCount ? `, ${unreadCount} new` : ''}`}
          onPress={() => showLatest(list)}
          style={styles.toLatest}
        >
          <CountBadge count={unreadCount} style={styles.toLatestCount} />
        </IconButton>
      )}
      <PhotoViewer photos={[openPhoto]} index={0} onClose={() => setOpenPhoto(null)} />
    </View>
  );
}
