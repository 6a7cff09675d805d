import type { Feature } from "../platform/feature";

export const teamFeature: Feature = { handlers: [] };
