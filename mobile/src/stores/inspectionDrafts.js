import { photosOf } from '@towfolk/domain/inspections';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createInputStore, keepValidItems } from './createSavedStore';

// A damaged field takes its default, so that the draft's other photos and notes stay.
const draftSchema = z.looseObject({
  authorId: z.string(),
  bookingId: z.string(),
  kind: z.string(),
  seenRevision: z.number().catch(0),
  photos: keepValidItems(z.looseObject({ key: z.string(), side: z.string().catch('extra') })).catch(
    [],
  ),
  checklist: z.looseObject({}).catch({}),
  notes: z.string().catch(''),
});

const schema = z.object({ drafts: keepValidItems(draftSchema) });

/** Version 1 could hold a second photo of a side, which no screen showed. It becomes an extra. */
function migrate(stored) {
  const relabelDuplicates = (photos) =>
    photos.map((photo) =>
      photosOf(photos, photo.side)[0] === photo ? photo : { ...photo, side: 'extra' },
    );
  const drafts = schema.safeParse(stored).data?.drafts ?? [];
  return { drafts: drafts.map((draft) => ({ ...draft, photos: relabelDuplicates(draft.photos) })) };
}

export const useInspectionDrafts = createInputStore(
  'inspectionDrafts',
  { drafts: [] },
  { schema, version: 2, migrate },
);

/** `{ id, side, draft }` for each picked photo that is still being converted. */
const usePlaceholders = create(() => ({ items: [] }));

const isSameHandover = (one) => (other) =>
  one.authorId === other.authorId && one.bookingId === other.bookingId && one.kind === other.kind;

const getDrafts = () => useInspectionDrafts.getState().drafts;
const getLatestVersion = (draft) => getDrafts().find(isSameHandover(draft)) ?? draft;
const listOtherDrafts = (draft) => getDrafts().filter((other) => !isSameHandover(draft)(other));

export const useSavedDraft = (handover) =>
  useInspectionDrafts(({ drafts }) => drafts.find(isSameHandover(handover)));

export const draftsBy = (authorId) => getDrafts().filter((draft) => draft.authorId === authorId);

const selectPlaceholders =
  (draft) =>
  ({ items }) =>
    items.filter((placeholder) => isSameHandover(draft)(placeholder.draft));

export const useDraftPlaceholders = (draft) =>
  usePlaceholders(useShallow(selectPlaceholders(draft)));

export const hasPlaceholder = (placeholder) =>
  usePlaceholders.getState().items.includes(placeholder);

export const addPlaceholders = (added) =>
  usePlaceholders.setState(({ items }) => ({ items: [...items, ...added] }));

export const removePlaceholders = (removed) =>
  usePlaceholders.setState(({ items }) => ({
    items: items.filter((item) => !removed.includes(item)),
  }));

/** Saves `change(latest)` into a draft, which starts out as the one given. */
export function reviseDraft(draft, change) {
  const latest = getLatestVersion(draft);
  const revised = { ...latest, ...change?.(latest) };
  return useInspectionDrafts.setState({ drafts: [...listOtherDrafts(draft), revised] });
}

/** Resolves with the draft as it was last saved. */
export async function forgetDraft(draft) {
  const latest = getLatestVersion(draft);
  removePlaceholders(selectPlaceholders(draft)(usePlaceholders.getState()));
  await useInspectionDrafts.setState({ drafts: listOtherDrafts(draft) });
  return latest;
}
