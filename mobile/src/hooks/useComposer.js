import { messageTextField } from '@towfolk/domain/chat';
import { hasContacts } from '@towfolk/domain/masking';
import { useState } from 'react';
import { sendMessages } from '../services/messages';
import { pickPhotos } from '../services/pickPhotos';
import { useMessageDraft } from '../stores/messageDrafts';
import { useAction } from './useAction';

const PHOTOS_AT_ONCE = 6;

/** The message that is being written in a conversation. */
export function useComposer(conversation) {
  const [draft, setDraft] = useMessageDraft(conversation.id);
  const [photos, setPhotos] = useState([]);
  const { data: text, error } = messageTextField.safeParse(draft);

  const send = useAction(async () => {
    // Cleared first, so that what is typed while this is being saved starts the next message.
    setDraft('');
    setPhotos([]);
    await sendMessages(conversation, { text, pickedPhotos: photos }).catch((failure) => {
      setDraft(draft);
      setPhotos(photos);
      throw failure;
    });
  });
  const attach = useAction(async () => {
    const picked = await pickPhotos({ limit: PHOTOS_AT_ONCE - photos.length });
    setPhotos((chosen) => [...chosen, ...picked]);
  });

  return {
    draft,
    setDraft,
    photos,
    problem: error?.issues[0].message,
    willBeMasked: conversation.masksContacts && !error && hasContacts(text),
    canSend: !error && (text.length > 0 || photos.length > 0),
    canAttach: photos.length < PHOTOS_AT_ONCE,
    send: send.run,
    attach,
    removePhoto: (photo) => setPhotos(photos.filter((one) => one !== photo)),
  };
}
