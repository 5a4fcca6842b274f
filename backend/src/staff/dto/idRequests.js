import { MAX_NAME_LENGTH } from '@towfolk/domain/accounts';
import { textField } from '@towfolk/domain/input';
import { z } from 'zod';

const error = 'Give the name that you compared with the ID.';

export const idApprovalSchema = z.object(
  { name: textField({ max: MAX_NAME_LENGTH, required: error }) },
  { error },
);
