import { z } from 'zod';
import { create } from 'zustand';
import { newId } from '../services/ids';
import { createInputStore } from './createSavedStore';

const itemSchema = z.looseObject({
  id: z.string(),
  authorId: z.string(),
  kind: z.string(),
  lane: z.string(),
  queuedAt: z.iso.datetime(),
  payload: z.looseObject({}),
  photos: z.array(z.looseObject({})),
  stepsDone: z.number(),
  attempts: z.number(),
});

const DAMAGED_REFUSAL = {
  code: 'item_damaged',
  message: 'This wasn’t saved properly on your phone. Check it, then try again.',
};

/**
 * An item that fails its schema gets a default for each invalid field, and waits for its author's
 * decision. `original` keeps what was stored. Only an item with no content is dropped.
 */
function restoreItem(stored) {
  const { error } = itemSchema.safeParse(stored);
  if (!error) return stored;
  if (!stored?.payload && !stored?.photos) return [];
  const defaults = {
    id: newId(),
    authorId: '',
    kind: '',
    lane: String(stored.payload?.conversationId ?? stored.id),
    queuedAt: new Date().toISOString(),
    payload: {},
    photos: Array.isArray(stored.photos) ? stored.photos.filter((photo) => photo?.key) : [],
    stepsDone: 0,
    attempts: 0,
  };
  const repairs = error.issues.map(({ path: [field] }) => [field, defaults[field]]);
  return {
    title: 'Unsent item',
    ...stored,
    ...Object.fromEntries(repairs),
    refusal: DAMAGED_REFUSAL,
    original: stored,
  };
}

/** What everyone who has used this phone has yet to send, oldest first. */
export const useOutbox = createInputStore(
  'outbox',
  { items: [] },
  {
    schema: z.object({
      items: z.array(z.unknown()).transform((items) => items.flatMap(restoreItem)),
    }),
  },
);

/** By item id: how much of the photo in flight has gone out, from 0 to 1. */
export const usePhotoInFlight = create(() => ({}));

/** Resolves once the change is in storage. */
export const changeItems = (change) =>
  useOutbox.setState(({ items }) => ({ items: change(items) }));

/** Does nothing if `item` was mended or discarded meanwhile. */
export const updateItem = (item, changes) =>
  changeItems((items) => items.map((one) => (one === item ? { ...item, ...changes } : one)));
