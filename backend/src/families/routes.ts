import type { Feature } from "../platform/feature";

export const familiesFeature: Feature = { handlers: [] };
