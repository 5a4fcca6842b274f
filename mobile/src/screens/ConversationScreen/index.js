import { isChangeable } from '@towfolk/domain/changes';
import { LoadedScreen, Screen } from '../../components/layout';
import { LimitedFontScale } from '../../components/ui';
import { useConversation } from '../../hooks/useConversations';
import { useThread } from '../../hooks/useThread';
import { ClosedNote } from './components/ClosedNote';
import { Composer } from './components/Composer';
import { ConversationBar } from './components/ConversationBar';
import { MessageList } from './components/MessageList';
import { PinnedChange } from './components/PinnedChange';
import { PinnedTrailer } from './components/PinnedTrailer';
import { suggestMessages } from './suggestMessages';

function Conversation({ conversation }) {
  const thread = useThread(conversation);
  const { role, trip } = conversation;
  return (
    <Screen scroll={false}>
      <LimitedFontScale>
        <ConversationBar conversation={conversation} />
        {conversation.trailer && <PinnedTrailer conversation={conversation} />}
        {role === 'owner' && trip && isChangeable(trip) && <PinnedChange bookingId={trip.id} />}
      </LimitedFontScale>
      <MessageList conversation={conversation} thread={thread} />
      {conversation.closedReason ? (
        <ClosedNote conversation={conversation} />
      ) : (
        <Composer
          conversation={conversation}
          suggestions={suggestMessages(conversation, thread.rows)}
        />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  const query = useConversation(route.params.conversationId);
  return (
    <LoadedScreen title="Messages" query={query} skeleton={[64, 160]}>
      {(conversation) => <Conversation key={conversation.id} conversation={conversation} />}
    </LoadedScreen>
  );
}
