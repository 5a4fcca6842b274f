import { createSavedStore } from './createSavedStore';

export const usePreferences = createSavedStore('preferences', {
  appearance: 'system',
  tourSeen: false,
});
