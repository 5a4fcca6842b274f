export const helpRoutes = {};
