import type { Feature } from "../platform/feature";

export const availabilityFeature: Feature = { handlers: [] };
