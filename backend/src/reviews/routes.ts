import type { Feature } from "../platform/feature";

export const reviewsFeature: Feature = { handlers: [] };
