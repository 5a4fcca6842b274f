import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useRestoringCount = create(() => 0);

/** A zustand store kept on the phone. Changing its shape takes a new `version` and a `migrate`. */
export function createSavedStore(name, initialState, options) {
  return create(
    persist(() => initialState, {
      name: `towfolk.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage() {
        useRestoringCount.setState((count) => count + 1);
        return () => useRestoringCount.setState((count) => count - 1);
      },
      ...options,
    }),
  );
}

export const useStoresRestored = () => useRestoringCount((count) => count === 0);
