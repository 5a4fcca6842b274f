import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useRestoringCount = create(() => 0);

/**
 * A zustand store kept on the phone. A stored value that is not JSON, or that fails `schema`, is
 * replaced by `initialState`. Changing the shape takes a new `version` and a `migrate`.
 */
export function createSavedStore(
  name,
  initialState,
  { schema = z.looseObject({}), ...options } = {},
) {
  return create(
    persist(() => initialState, {
      name: `towfolk.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, current) => ({ ...current, ...schema.safeParse(stored).data }),
      onRehydrateStorage() {
        useRestoringCount.setState((count) => count + 1);
        return () => useRestoringCount.setState((count) => count - 1);
      },
      ...options,
    }),
  );
}

/** An array schema that drops invalid items, so that one corrupt item does not discard the rest. */
export const keepValidItems = (itemSchema) =>
  z
    .array(z.unknown())
    .transform((items) => items.filter((item) => itemSchema.safeParse(item).success));

/** Like keepValidItems, for the values of an object. */
export const keepValidValues = (valueSchema) =>
  z.looseObject({}).transform((record) => {
    const entries = Object.entries(record);
    return Object.fromEntries(entries.filter(([, value]) => valueSchema.safeParse(value).success));
  });

export const useStoresRestored = () => useRestoringCount((count) => count === 0);
