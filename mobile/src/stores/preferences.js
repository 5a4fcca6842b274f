import { createSavedStore } from './createSavedStore';

export const APPEARANCES = { light: 'Light', dark: 'Dark', system: 'System' };

export const usePreferences = createSavedStore('preferences', {
  appearance: 'system',
  tourSeen: false,
});
