import { staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { NewAppointmentScreen } from "./NewAppointmentScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    NewAppointment:
      { date?: string; time?: string; trainerId?: string; serviceId?: string; clientId?: string } | undefined;
  }
}

export const appointmentsScreens: ScreenEntry[] = [
  { name: "NewAppointment", path: "appointments/new", component: NewAppointmentScreen, roles: staffRoles },
];
