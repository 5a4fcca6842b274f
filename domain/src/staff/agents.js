import { z } from 'zod';
import { textField } from '../input/index.js';

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';

export const staffEmailField = textField({ max: 254, required: EMAIL_MESSAGE })
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE));

/** "Maria", from maria.lopez@example.com. People in the app see this and never the address. */
export function agentName(email) {
  const [word] = email.split('@')[0].match(/[a-z]{2,}/) ?? ['agent'];
  return word[0].toUpperCase() + word.slice(1);
}
