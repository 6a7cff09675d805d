import type { Feature } from "../platform/feature";

export const regularsFeature: Feature = { handlers: [] };
