export const familiesRoutes = {};
