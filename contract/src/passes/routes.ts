export const passesRoutes = {};
