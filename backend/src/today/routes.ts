import type { Feature } from "../platform/feature";

export const todayFeature: Feature = { handlers: [] };
