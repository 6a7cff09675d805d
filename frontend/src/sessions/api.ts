import { closuresRoutes } from "@studiolo/contract/closures/routes";
import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import { defineRead } from "../api/defineRead";

export const useSessions = defineRead(scheduleRoutes.listSessions);
export const useClosures = defineRead(closuresRoutes.listClosures);
