export const reviewStatuses = ["pending", "published", "hidden"] as const;

export const reviewsRoutes = {};
