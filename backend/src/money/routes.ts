import type { Feature } from "../platform/feature";

export const moneyFeature: Feature = { handlers: [] };
