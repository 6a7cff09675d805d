import { staffRoutes } from "@studiolo/contract/staff/routes";
import { teamRoutes } from "@studiolo/contract/team/routes";
import { defineRead } from "../api/defineRead";

export const useStaff = defineRead(staffRoutes.listStaff);
export const useTeam = defineRead(teamRoutes.listTeam);
