import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts one more sheet as open, until the returned function is called. */
export function registerOpenSheet() {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

export const useHasOpenSheet = () => useOpenSheetCount((count) => count > 0);
