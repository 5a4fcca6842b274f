import { z } from 'zod';
import { create } from 'zustand';
import { createSavedStore, keepValidItems } from './createSavedStore';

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

/** What everyone who has used this phone has yet to send, oldest first. */
export const useOutbox = createSavedStore(
  'outbox',
  { items: [] },
  { schema: z.object({ items: keepValidItems(itemSchema) }) },
);

/** By item id: how much of the photo in flight has gone out, from 0 to 1. */
export const usePhotoInFlight = create(() => ({}));

/** Resolves once the change is in storage. */
export const changeItems = (change) =>
  useOutbox.setState(({ items }) => ({ items: change(items) }));

/** Does nothing if `item` was mended or discarded meanwhile. */
export const updateItem = (item, changes) =>
  changeItems((items) => items.map((one) => (one === item ? { ...item, ...changes } : one)));
