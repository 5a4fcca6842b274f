export const trailerRoutes = {};
