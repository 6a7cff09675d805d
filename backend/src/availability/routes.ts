import { availabilityRoutes } from "@studiolo/contract/availability/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { addTimeOff } from "./addTimeOff";
import { getWorkingHours } from "./getWorkingHours";
import { listFreeTime } from "./listFreeTime";
import { removeTimeOff } from "./removeTimeOff";
import { setWorkingHours } from "./setWorkingHours";

export const availabilityFeature: Feature = {
  handlers: [
    read(availabilityRoutes.listFreeTime, listFreeTime),
    read(availabilityRoutes.getWorkingHours, getWorkingHours),
    write(availabilityRoutes.setWorkingHours, setWorkingHours),
    write(availabilityRoutes.addTimeOff, addTimeOff),
    write(availabilityRoutes.removeTimeOff, async (tx, _actor, { timeOffId }) => {
      await removeTimeOff(tx, timeOffId);
      return {};
    }),
  ],
};
