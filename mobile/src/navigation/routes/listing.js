export const listingRoutes = {};
