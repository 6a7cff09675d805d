import { staffRoutes } from "@studiolo/contract/staff/routes";
import { defineRead } from "../api/defineRead";

export const useStaff = defineRead(staffRoutes.listStaff);
