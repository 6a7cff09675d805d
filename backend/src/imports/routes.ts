import type { Feature } from "../platform/feature";

export const importsFeature: Feature = { handlers: [] };
