import { z } from 'zod';
import { createInputStore, keepValidValues } from './createSavedStore';
import { useViewer } from './session';

const useMessageDrafts = createInputStore(
  'messageDrafts',
  {},
  { schema: keepValidValues(z.string()) },
);

const getKey = (authorId, subjectId) => `${authorId} ${subjectId}`;

export function saveMessageDraft(authorId, subjectId, text) {
  const key = getKey(authorId, subjectId);
  useMessageDrafts.setState(
    ({ [key]: earlier, ...others }) => (text ? { ...others, [key]: text } : others),
    true,
  );
}

export function discardMessageDraftsOf(authorId) {
  const isKept = ([key]) => !key.startsWith(getKey(authorId, ''));
  return useMessageDrafts.setState(
    (drafts) => Object.fromEntries(Object.entries(drafts).filter(isKept)),
    true,
  );
}

/**
 * Like useState, for what the signed-in person has typed and not yet sent. It outlasts a sign-out.
 * `subjectId` names the conversation or form.
 */
export function useMessageDraft(subjectId) {
  const authorId = useViewer()?.id;
  const draft = useMessageDrafts((drafts) => drafts[getKey(authorId, subjectId)] ?? '');
  return [draft, (text) => saveMessageDraft(authorId, subjectId, text)];
}
