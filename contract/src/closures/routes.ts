export const closuresRoutes = {};
