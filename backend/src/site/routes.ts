import type { Feature } from "../platform/feature";

export const siteFeature: Feature = { handlers: [] };
