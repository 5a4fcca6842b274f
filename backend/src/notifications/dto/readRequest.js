import { idField, textField } from '@towfolk/domain/input';
import { z } from 'zod';

/** `path` is a screen that the person opened. With neither field, every notification is marked. */
export const readRequestSchema = z.object({
  id: idField.optional(),
  path: textField({ max: 200, required: 'Give a path in the app, like /trips.' }).optional(),
});
