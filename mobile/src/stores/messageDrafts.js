import { z } from 'zod';
import { createSavedStore, keepValidValues } from './createSavedStore';
import { useSession, useViewer } from './session';

const useMessageDrafts = createSavedStore(
  'messageDrafts',
  {},
  { schema: keepValidValues(z.string()) },
);

// An expired session keeps them: the person signs in again and goes on typing.
useSession.subscribe(({ user, expired }, before) => {
  if ((before.user || before.expired) && !user && !expired) useMessageDrafts.setState({}, true);
});

/** Like useState, for what the signed-in person has typed in a conversation and not yet sent. */
export function useMessageDraft(conversationId) {
  const key = `${useViewer()?.id} ${conversationId}`;
  const setDraft = (text) =>
    useMessageDrafts.setState(
      ({ [key]: earlier, ...others }) => (text ? { ...others, [key]: text } : others),
      true,
    );
  return [useMessageDrafts((drafts) => drafts[key] ?? ''), setDraft];
}
