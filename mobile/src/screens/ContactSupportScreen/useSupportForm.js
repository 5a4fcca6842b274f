import { supportMessageSchema } from '@towfolk/domain/support';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTicketOpener } from '../../hooks/useTicketOpener';
import { saveMessageDraft, useMessageDraft } from '../../stores/messageDrafts';
import { useSession } from '../../stores/session';

const DRAFT_ID = 'support';

const getViewerId = () => useSession.getState().user?.id;

/** Keeps `text` if the session or the app ends. Otherwise the form closes only by Send or Discard. */
function useDraftBackup(text) {
  const [authorId] = useState(getViewerId);
  useEffect(() => saveMessageDraft(authorId, DRAFT_ID, text), [authorId, text]);
  useEffect(
    () => () => {
      if (getViewerId() === authorId) saveMessageDraft(authorId, DRAFT_ID, '');
    },
    [authorId],
  );
}

/** `topic` is `{ bookingId?, listingId? }`. */
export function useSupportForm(topic) {
  const ticket = useTicketOpener();
  const [draft] = useMessageDraft(DRAFT_ID);
  const form = useSchemaForm(supportMessageSchema, {
    defaultValues: { text: draft },
    save: (message) => ticket.send({ ...message, ...topic }),
    onSuccess(opened) {
      allowLeaving();
      ticket.show(opened);
    },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const allowLeaving = useLeaveGuard(text.length > 0);
  useDraftBackup(text);
  return form;
}
