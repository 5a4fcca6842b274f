import { z } from 'zod';
import { createSavedStore, keepValidItems } from './createSavedStore';

const draftSchema = z.looseObject({
  authorId: z.string(),
  bookingId: z.string(),
  kind: z.string(),
  seenRevision: z.number(),
  photos: z.array(z.looseObject({ key: z.string(), side: z.string() })),
  checklist: z.looseObject({}),
  notes: z.string(),
});

const useDrafts = createSavedStore(
  'inspectionDrafts',
  { drafts: [] },
  { schema: z.object({ drafts: keepValidItems(draftSchema) }) },
);

const isSameHandover = (one) => (other) =>
  one.authorId === other.authorId && one.bookingId === other.bookingId && one.kind === other.kind;

export const useSavedDraft = (handover) =>
  useDrafts(({ drafts }) => drafts.find(isSameHandover(handover)));

export const draftsBy = (authorId) =>
  useDrafts.getState().drafts.filter((draft) => draft.authorId === authorId);

const othersThan = (draft) =>
  useDrafts.getState().drafts.filter((other) => !isSameHandover(draft)(other));

/** Saves `change(latest)` into a draft, which starts out as the one given. */
export function reviseDraft(draft, change) {
  const latest = useDrafts.getState().drafts.find(isSameHandover(draft)) ?? draft;
  return useDrafts.setState({ drafts: [...othersThan(draft), { ...latest, ...change(latest) }] });
}

export const forgetDraft = (draft) => useDrafts.setState({ drafts: othersThan(draft) });
