import { Button, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { ticketMessagesQuery, ticketQuery } from '../../api/tickets';
import { DetailSkeleton, Heading, Loaded } from '../../components/layout';
import { TicketBadge, UrgentBadge } from '../../components/records/badges';
import { Thread } from '../../components/thread/Thread';
import { usePageTitle } from '../../hooks/usePageTitle';
import { joinDetails } from '../../utils/format';
import { Assignee } from './Assignee';
import { ClosedNotice, Composer } from './Composer';
import classes from './Ticket.module.css';
import { PendingHandover, TicketContext } from './TicketContext';

export function Ticket({ id }) {
  usePageTitle('Tickets');
  const messages = useInfiniteQuery(ticketMessagesQuery(id));
  const [showsDetails, details] = useDisclosure();
  return (
    <Loaded query={useQuery(ticketQuery(id))} skeleton={<DetailSkeleton p="xl" />}>
      {(ticket) => (
        <div className={classes.ticket}>
          <header className={classes.header}>
            <Heading
              size="h2"
              title={ticket.subject}
              badges={
                <>
                  <UrgentBadge ticket={ticket} />
                  <TicketBadge status={ticket.status} />
                </>
              }
              subtitle={joinDetails(`#${ticket.number}`, ticket.person.name)}
            >
              <Assignee ticket={ticket} />
              <Button variant="default" className={classes.narrowOnly} onClick={details.open}>
                Details
              </Button>
            </Heading>
          </header>
          <div className={classes.conversation}>
            {ticket.trip && (
              <div className={classes.handover}>
                <PendingHandover bookingId={ticket.trip.id} />
              </div>
            )}
            <Thread query={messages} people={[ticket.person]} />
            {ticket.status === 'closed' ? (
              <ClosedNotice ticket={ticket} />
            ) : (
              <Composer ticket={ticket} seenSeq={messages.data?.[0].seq ?? 0} />
            )}
          </div>
          <div className={classes.context}>
            <TicketContext ticket={ticket} />
          </div>
          <Drawer position="right" title="Details" opened={showsDetails} onClose={details.close}>
            <TicketContext ticket={ticket} />
          </Drawer>
        </div>
      )}
    </Loaded>
  );
}
