import type { Feature } from "../platform/feature";

export const payrollFeature: Feature = { handlers: [] };
