import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import { defineRead } from "../api/defineRead";

export const useSessions = defineRead(scheduleRoutes.listSessions);
