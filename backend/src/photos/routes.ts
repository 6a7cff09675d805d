import type { Feature } from "../platform/feature";

export const photosFeature: Feature = { handlers: [] };
