import { Textarea, TextInput } from '@mantine/core';
import { IconMessage } from '@tabler/icons-react';
import { outreachSchema } from '@towfolk/domain/support';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { reachOut } from '../../api/tickets';
import { ActionDialog } from '../form/ActionDialog';

/** Starts a ticket with someone, about a `trip` if one is given. */
export function MessageButton({ person, trip, button }) {
  const navigate = useNavigate();
  // Kept until the server answers, so that a retry opens no second ticket.
  const [ticketId, setTicketId] = useState(() => crypto.randomUUID());
  if (person.deleted) return null;
  return (
    <ActionDialog
      label="Message"
      icon={IconMessage}
      button={{ 'aria-label': `Message ${person.name}`, ...button }}
      title={`Message ${person.name}`}
      explanation="This opens a ticket in their inbox, assigned to you."
      confirm="Send message"
      schema={outreachSchema}
      defaultValues={{
        userId: person.id,
        bookingId: trip?.id,
        subject: trip ? `Your trip: ${trip.title}` : '',
        text: '',
      }}
      save={(outreach) => reachOut({ ...outreach, id: ticketId })}
      onDone={({ id }) => {
        setTicketId(crypto.randomUUID());
        navigate(`/tickets/${id}?view=mine`);
      }}
    >
      {(form) => (
        <>
          <TextInput label="Subject" data-autofocus {...form.field('subject')} />
          <Textarea label="Message" minRows={4} maxRows={10} {...form.field('text')} />
        </>
      )}
    </ActionDialog>
  );
}
