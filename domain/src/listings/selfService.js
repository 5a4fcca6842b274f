import { z } from 'zod';
import { textField } from '../input/index.js';

export const SELF_SERVICE_FIELDS = {
  selfService: z.boolean({ error: 'Say whether self-service is on.' }),
  accessCode: textField({ max: 40 }),
};

/** `{ field: message }` if self-service is on without a code. */
export const findSelfServiceErrors = ({ selfService, accessCode }) =>
  selfService && !accessCode ? { accessCode: 'Enter the code that unlocks the trailer.' } : {};
