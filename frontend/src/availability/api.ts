import { availabilityRoutes } from "@studiolo/contract/availability/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useFreeTime = defineRead(availabilityRoutes.listFreeTime);
export const useWorkingHours = defineRead(availabilityRoutes.getWorkingHours);
export const useSetWorkingHours = defineWrite(availabilityRoutes.setWorkingHours);
export const useAddTimeOff = defineWrite(availabilityRoutes.addTimeOff);
export const useRemoveTimeOff = defineWrite(availabilityRoutes.removeTimeOff);
