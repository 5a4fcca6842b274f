import { create } from 'zustand';
import { createSavedStore } from './createSavedStore';

/** What everyone who has used this phone has yet to send, oldest first. */
export const useOutbox = createSavedStore('outbox', { items: [] });

/** By item id: how much of the photo in flight has gone out, from 0 to 1. */
export const usePhotoInFlight = create(() => ({}));

/** Resolves once the change is in storage. */
export const changeItems = (change) =>
  useOutbox.setState(({ items }) => ({ items: change(items) }));

/** Does nothing if `item` was mended or discarded meanwhile. */
export const updateItem = (item, changes) =>
  changeItems((items) => items.map((one) => (one === item ? { ...item, ...changes } : one)));
