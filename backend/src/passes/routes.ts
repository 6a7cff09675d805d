import type { Feature } from "../platform/feature";

export const passesFeature: Feature = { handlers: [] };
