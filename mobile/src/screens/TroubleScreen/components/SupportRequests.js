import { ThreadRow } from '../../../components/chat/ThreadRow';
import { OutboxCard } from '../../../components/outbox/OutboxCard';
import { RowGroup } from '../../../components/ui';
import { useInbox } from '../../../hooks/useConversations';
import { useOutboxItems } from '../../../services/outbox';
import { getUrgentTicketLane } from '../../../services/roadTrouble';

/** This trip's tickets: those still on the phone, then those that support has. */
export function SupportRequests({ bookingId }) {
  const unsentItems = useOutboxItems({ lane: getUrgentTicketLane(bookingId) });
  const threads = (useInbox().data ?? [])
    .flatMap((group) => group.conversations)
    .filter((thread) => thread.kind === 'support' && thread.bookingId === bookingId);
  return (
    <>
      {unsentItems.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
      {threads.length > 0 && (
        <RowGroup>
          {threads.map((thread) => (
            <ThreadRow key={thread.id} conversation={thread} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
