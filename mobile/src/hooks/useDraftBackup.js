import { useEffect, useState } from 'react';
import { saveMessageDraft } from '../stores/messageDrafts';
import { useSession } from '../stores/session';

const getViewerId = () => useSession.getState().user?.id;

/** Keeps `text` if the session or the app ends. Otherwise the form closes only by Send or Discard. */
export function useDraftBackup(draftId, text) {
  const [authorId] = useState(getViewerId);
  useEffect(() => saveMessageDraft(authorId, draftId, text), [authorId, draftId, text]);
  useEffect(
    () => () => {
      if (getViewerId() === authorId) saveMessageDraft(authorId, draftId, '');
    },
    [authorId, draftId],
  );
}
