import type { Feature } from "../platform/feature";

export const closuresFeature: Feature = { handlers: [] };
