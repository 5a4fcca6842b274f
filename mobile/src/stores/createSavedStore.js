import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { watchStorage } from './watchStorage';

/** By store name: whether its first read has ended. */
const useRestoredByName = create(() => ({}));

/**
 * A zustand store kept on the phone. A stored value that is not JSON, or that fails `schema`, is
 * replaced by `initialState`. Changing the shape takes a new `version` and a `migrate`.
 */
export function createSavedStore(
  name,
  initialState,
  { schema = z.looseObject({}), ...options } = {},
) {
  useRestoredByName.setState({ [name]: false });
  return create(
    persist(() => initialState, {
      name: `towfolk.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, current) => ({ ...current, ...schema.safeParse(stored).data }),
      onRehydrateStorage: () => () => useRestoredByName.setState({ [name]: true }),
      ...options,
    }),
  );
}

/**
 * A saved store for what a person typed or picked. Each write stores the whole state, so a browser
 * tab reads the other tabs' writes, which its next one would otherwise erase.
 */
export function createInputStore(name, initialState, options) {
  const merge = (stored, current) =>
    replaceEqualDeep(current, { ...initialState, ...options.schema.safeParse(stored).data });
  const store = createSavedStore(name, initialState, { merge, ...options });
  watchStorage(store.persist.getOptions().name, store.persist.rehydrate);
  return store;
}

/** An array schema that drops invalid items, so that one corrupt item does not discard the rest. */
export const keepValidItems = (itemSchema) =>
  z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));

/** Like keepValidItems, for the values of an object. */
export const keepValidValues = (valueSchema) =>
  z.looseObject({}).transform((record) => {
    const entries = Object.entries(record);
    return Object.fromEntries(entries.filter(([, value]) => valueSchema.safeParse(value).success));
  });

export const useStoresRestored = () =>
  useRestoredByName((byName) => Object.values(byName).every(Boolean));
