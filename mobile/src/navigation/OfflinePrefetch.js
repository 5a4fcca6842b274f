import { useEffect } from 'react';
import { useBookings } from '../hooks/useBookings';
import { useInbox } from '../hooks/useConversations';
import { catchUpThread } from '../services/liveMessages';
import { useViewer } from '../stores/session';

const PREFETCHED_THREAD_COUNT = 6;

function ViewerQueries() {
  useBookings({ when: 'upcoming' });
  const { data: groups } = useInbox();
  useEffect(() => {
    const conversations = groups?.flatMap((group) => group.conversations) ?? [];
    conversations.slice(0, PREFETCHED_THREAD_COUNT).forEach(catchUpThread);
  }, [groups]);
  return null;
}

/**
 * Keeps the viewer's upcoming trips and latest threads in the offline cache, whichever screens
 * they open. A host may never visit the Trips tab before a handover without signal.
 */
export function OfflinePrefetch() {
  const viewer = useViewer();
  return viewer ? <ViewerQueries key={viewer.id} /> : null;
}
