import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { closuresRoutes } from "@studiolo/contract/closures/routes";
import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import { defineRead } from "../api/defineRead";

export const useSessions = defineRead(scheduleRoutes.listSessions);
export const useRegister = defineRead(attendanceRoutes.getSession);
export const useClosures = defineRead(closuresRoutes.listClosures);
