import { z } from 'zod';

const INVALID_PATH_MESSAGE = 'This link is incomplete. Open Towfolk to see your notifications.';

/** `path` is a route of the app, without its leading slash and with an optional query. */
export const appLinkQuerySchema = z.object({
  path: z
    .string(INVALID_PATH_MESSAGE)
    .regex(/^\w[\w/-]{0,199}(\?[\w=&-]{1,200})?$/, INVALID_PATH_MESSAGE),
});
