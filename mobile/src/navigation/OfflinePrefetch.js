import { findCurrentTrip } from '@towfolk/domain/trips';
import { useEffect } from 'react';
import { useBookings } from '../hooks/useBookings';
import { useInbox } from '../hooks/useConversations';
import { useNow } from '../hooks/useNow';
import { catchUpThread } from '../services/liveMessages';
import { useViewer } from '../stores/session';
import { prefetchHelpScreens } from './screenGroups';

const PREFETCHED_THREAD_COUNT = 6;

function ViewerQueries() {
  const { data: bookings = [] } = useBookings({ when: 'upcoming' });
  const hasCurrentTrip = Boolean(findCurrentTrip(bookings, useNow()));
  useEffect(() => {
    if (hasCurrentTrip) prefetchHelpScreens();
  }, [hasCurrentTrip]);

  const { data: groups } = useInbox();
  useEffect(() => {
    const conversations = groups?.flatMap((group) => group.conversations) ?? [];
    conversations.slice(0, PREFETCHED_THREAD_COUNT).forEach(catchUpThread);
  }, [groups]);
  return null;
}

/**
 * Keeps the viewer's upcoming trips and latest threads in the offline cache, whichever screens
 * they open. A host may never visit the Trips tab before a handover without signal, and a renter
 * may first need Help on the road.
 */
export function OfflinePrefetch() {
  const viewer = useViewer();
  return viewer ? <ViewerQueries key={viewer.id} /> : null;
}
