import { z } from 'zod';
import { createInputStore, keepValidValues } from './createSavedStore';
import { useSession, useViewer } from './session';

/**
 * What people entered in the listing editor and the server doesn't have yet, by listing id:
 * `{ ownerId, edits, unsent?, defaults? }`. An `unsent` listing exists only here, and starts with
 * the fields in `defaults`.
 */
export const useListingDrafts = createInputStore(
  'listingDrafts',
  {},
  { schema: keepValidValues(z.looseObject({ ownerId: z.string(), edits: z.looseObject({}) })) },
);

const ownedBy = (userId, draft) => (draft && draft.ownerId === userId ? draft : undefined);

export function useListingDraft(id) {
  const viewer = useViewer();
  return useListingDrafts((drafts) => ownedBy(viewer?.id, drafts[id]));
}

/** Only the signed-in person's, so that nothing is ever sent as someone else. */
export const readListingDraft = (id) =>
  ownedBy(useSession.getState().user?.id, useListingDrafts.getState()[id]);

/** `change(draft)` gives the new draft, or undefined for none. */
export const updateListingDraft = (id, change) =>
  useListingDrafts.setState(({ [id]: draft, ...others }) => {
    const changed = change(draft);
    const isWorthKeeping = changed && (changed.unsent || Object.keys(changed.edits).length > 0);
    return isWorthKeeping ? { ...others, [id]: changed } : others;
  }, true);
