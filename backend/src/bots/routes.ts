import type { Feature } from "../platform/feature";

export const botsFeature: Feature = { handlers: [] };
