export const reviewsRoutes = {};
