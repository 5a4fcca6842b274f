import { useNavigation } from '@react-navigation/native';
import { MAX_MESSAGE_LENGTH } from '@towfolk/domain/chat';
import { listOpeningQuestions, replyAsText, replyTo } from '@towfolk/domain/help';
import { MAX_TRANSCRIPT_TURNS } from '@towfolk/domain/support';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnceSignedIn } from '../../hooks/useOnceSignedIn';
import { usePreparedHelpMatcher } from '../../hooks/usePreparedHelpMatcher';
import { useTicketOpener } from '../../hooks/useTicketOpener';

// A listing's rules can outrun a message. The cut must not leave half of an emoji.
const fitMessage = (text) => text.slice(0, MAX_MESSAGE_LENGTH).replace(/[\ud800-\udbff]$/, '');

const transcriptOf = (exchanges) =>
  exchanges
    .flatMap(({ question, reply }) => [
      { from: 'person', text: question },
      { from: 'assistant', text: fitMessage(replyAsText(reply)) },
    ])
    .slice(-MAX_TRANSCRIPT_TURNS);

export function useAssistant({ listing, dates, blocked, closedDays }) {
  usePreparedHelpMatcher();
  const navigation = useNavigation();
  const [exchanges, setExchanges] = useState([]);
  const ticket = useTicketOpener();
  const about = listing && { listingId: listing.id };
  const handover = useAction(() => ticket.send({ ...about, transcript: transcriptOf(exchanges) }), {
    onSuccess: ticket.show,
  });
  const onceSignedIn = useOnceSignedIn();

  function ask(question) {
    const askedBefore = exchanges.flatMap((earlier) => [earlier.question, earlier.reply.heading]);
    const reply = replyTo(question, { listing, dates, blocked, closedDays, askedBefore });
    setExchanges([...exchanges, { question, reply }]);
    AccessibilityInfo.announceForAccessibility(reply.text);
  }

  const lastReply = exchanges.at(-1)?.reply;
  const suggestions = lastReply?.suggestions ?? listOpeningQuestions(listing);
  return {
    exchanges,
    // An unsure reply lists its suggestions in its own bubble.
    suggestions: lastReply?.kind === 'unsure' ? [] : suggestions,
    ask,
    support: {
      busy: handover.busy,
      onPress: () =>
        exchanges.length
          ? onceSignedIn(handover.run)
          : navigation.navigate('ContactSupport', about),
    },
  };
}
