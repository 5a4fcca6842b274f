import { accountRoutes } from './account';
import { exploreRoutes } from './explore';
import { helpRoutes } from './help';
import { hostingRoutes } from './hosting';
import { listingRoutes } from './listing';
import { messageRoutes } from './message';
import { paymentRoutes } from './payment';
import { reviewRoutes } from './review';
import { trailerRoutes } from './trailer';
import { tripRoutes } from './trip';

/**
 * Every route by name: `{ screen, path, needs?, slidesUp?, tab? }`.
 * `tab` is `{ icon, useBadgeCount? }`; the tab bar shows tabs in this order.
 */
export const ROUTES = {
  ...exploreRoutes,
  ...tripRoutes,
  ...messageRoutes,
  ...hostingRoutes,
  ...accountRoutes,
  ...trailerRoutes,
  ...listingRoutes,
  ...paymentRoutes,
  ...reviewRoutes,
  ...helpRoutes,
};

export const TAB_ROUTES = Object.entries(ROUTES).filter(([, route]) => route.tab);
export const STACK_ROUTES = Object.entries(ROUTES).filter(([, route]) => !route.tab);
