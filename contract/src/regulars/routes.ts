export const regularsRoutes = {};
