export const botsRoutes = {};
