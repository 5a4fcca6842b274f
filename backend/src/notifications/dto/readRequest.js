import { idField } from '@towfolk/domain/input';
import { z } from 'zod';

/** Without an id, every notification is marked. */
export const readRequestSchema = z.object({ id: idField.optional() });
