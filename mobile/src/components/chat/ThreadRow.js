import { useNavigation } from '@react-navigation/native';
import { formatRecent } from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { counterpartName } from '../../services/messages';
import { useOutboxItems } from '../../services/outbox';
import { useViewer } from '../../stores/session';
import { space } from '../../theme';
import { Column, CountBadge, Row, Tappable, Text } from '../ui';
import { CounterpartAvatar } from './CounterpartAvatar';
import { describeTrip } from './describeTrip';

function usePreview({ id, lastMessage }) {
  const viewerId = useViewer()?.id;
  const unsent = useOutboxItems({ lane: id }).at(-1);
  if (unsent) return `${unsent.refusal ? 'Not sent' : 'You'}: ${unsent.detail}`;
  return lastMessage.senderId === viewerId ? `You: ${lastMessage.text}` : lastMessage.text;
}

function contextOf(conversation, namesTrailer) {
  const { trailer, trip, lastMessage } = conversation;
  if (namesTrailer) return trailer && { text: trailer.title, color: 'muted' };
  // An event line already tells the trip's state.
  return trip && lastMessage.kind !== 'event' ? describeTrip(conversation) : null;
}

/** A conversation in a list. Outside its trailer's group, it `namesTrailer` itself. */
export function ThreadRow({ conversation, namesTrailer }) {
  const { id, subject, unreadCount, lastMessage } = conversation;
  const navigation = useNavigation();
  const title = subject || counterpartName(conversation);
  const preview = usePreview(conversation);
  const when = formatRecent(lastMessage.sentAt, useNow());
  const context = contextOf(conversation, namesTrailer);
  const spoken = [title, unreadCount && `${unreadCount} unread`, preview, when, context?.text];
  return (
    <Tappable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <CounterpartAvatar conversation={conversation} />
      <Column grow gap="xxs">
        <Row>
          <Text variant="strong" grow numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={unreadCount ? 'brandText' : 'muted'}>
            {when}
          </Text>
        </Row>
        <Row align="flex-start">
          <Text
            variant={unreadCount ? 'label' : 'caption'}
            color={unreadCount ? 'text' : 'muted'}
            grow
            numberOfLines={2}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        {context ? (
          <Text variant="tag" color={context.color} numberOfLines={1} style={styles.context}>
            {context.text}
          </Text>
        ) : null}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  context: { marginTop: space.xxs },
});
