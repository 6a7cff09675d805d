export const todayRoutes = {};
