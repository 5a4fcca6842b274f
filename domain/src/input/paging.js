import { z } from 'zod';
import { allowNumericText } from './numbers.js';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;
export const BAD_CURSOR_MESSAGE = 'This page’s cursor isn’t valid. Load the list from its start.';

const pageSizeMessage = `A page holds 1 to ${MAX_PAGE_SIZE} items.`;

export const pageQuerySchema = z.object({
  cursor: z.string({ error: BAD_CURSOR_MESSAGE }).max(500).optional(),
  limit: allowNumericText(z.int({ error: pageSizeMessage }).min(1).max(MAX_PAGE_SIZE)).prefault(
    DEFAULT_PAGE_SIZE,
  ),
});
