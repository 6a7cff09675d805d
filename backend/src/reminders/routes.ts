import type { Feature } from "../platform/feature";
import { remindOfBookings } from "./remindOfBookings";
import { warnOfEndingPasses } from "./warnOfEndingPasses";

export const remindersFeature: Feature = { handlers: [], jobs: [remindOfBookings, warnOfEndingPasses] };
