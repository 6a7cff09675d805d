import type { Feature } from "../platform/feature";

export const appointmentsFeature: Feature = { handlers: [] };
