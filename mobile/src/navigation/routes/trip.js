export const tripRoutes = {};
