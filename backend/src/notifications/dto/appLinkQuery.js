import { z } from 'zod';

const INVALID_PATH_MESSAGE = 'This link is incomplete. Open Towfolk to see your notifications.';

/** `path` is a route of the app, without its leading slash. */
export const appLinkQuerySchema = z.object({
  path: z.string(INVALID_PATH_MESSAGE).regex(/^\w[\w/-]{0,199}$/, INVALID_PATH_MESSAGE),
});
