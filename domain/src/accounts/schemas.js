import { z } from 'zod';
import { textField } from '../input/index.js';

export const MAX_NAME_LENGTH = 80;

export const googleSignInSchema = z.object({
  idToken: textField({ max: 8000, required: 'The Google ID token is missing.' }),
});
