import type { Feature } from "../platform/feature";

export const inboxFeature: Feature = { handlers: [] };
