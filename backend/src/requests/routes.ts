import type { Feature } from "../platform/feature";

export const requestsFeature: Feature = { handlers: [] };
