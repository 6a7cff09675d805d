import type { Feature } from "../platform/feature";

export const exportsFeature: Feature = { handlers: [] };
