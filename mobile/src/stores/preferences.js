import { z } from 'zod';
import { createSavedStore } from './createSavedStore';

export const APPEARANCES = { light: 'Light', dark: 'Dark', system: 'System' };

const schema = z
  .looseObject({ appearance: z.enum(Object.keys(APPEARANCES)), tourSeen: z.boolean() })
  .partial();

export const usePreferences = createSavedStore(
  'preferences',
  { appearance: 'system', tourSeen: false },
  { schema },
);
