export const hostingRoutes = {};
