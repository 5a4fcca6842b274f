import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { openTicket } from '../api/support';
import { newId } from '../services/ids';

/** `send(ticket)` keeps one id, so a retry opens no second ticket. `show(reply)` goes to its thread. */
export function useTicketOpener() {
  const navigation = useNavigation();
  const [id] = useState(newId);
  return {
    send: (ticket) => openTicket({ id, ...ticket }),
    show: ({ conversationId }) => navigation.replace('Conversation', { conversationId }),
  };
}
