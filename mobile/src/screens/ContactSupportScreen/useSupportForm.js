import { supportMessageSchema } from '@towfolk/domain/support';
import { useWatch } from 'react-hook-form';
import { useDraftBackup } from '../../hooks/useDraftBackup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTicketOpener } from '../../hooks/useTicketOpener';
import { useMessageDraft } from '../../stores/messageDrafts';

const DRAFT_ID = 'support';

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
  useDraftBackup(DRAFT_ID, text);
  return form;
}
