import { useNavigation } from '@react-navigation/native';
import { openingQuestions, replyAsText, replyTo } from '@towfolk/domain/help';
import { MAX_TRANSCRIPT_TURNS } from '@towfolk/domain/support';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useOnceSignedIn } from '../../hooks/useOnceSignedIn';
import { useTicketOpener } from '../../hooks/useTicketOpener';

const transcriptOf = (exchanges) =>
  exchanges
    .flatMap(({ question, reply }) => [
      { from: 'person', text: question },
      { from: 'assistant', text: replyAsText(reply) },
    ])
    .slice(-MAX_TRANSCRIPT_TURNS);

export function useAssistant(listing) {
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
    const reply = replyTo(question, { listing, askedBefore });
    setExchanges([...exchanges, { question, reply }]);
    AccessibilityInfo.announceForAccessibility(reply.text);
  }

  return {
    exchanges,
    suggestions: exchanges.at(-1)?.reply.suggestions ?? openingQuestions(listing),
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
