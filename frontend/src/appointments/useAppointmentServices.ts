import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import type { Service } from "@studiolo/contract/services/routes";
import type { Reading } from "../api/defineRead";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";

/** The one-to-one services that this member of staff can book a client for. */
export function useAppointmentServices(): Reading<Service[]> {
  const { role, staffId } = useStudio();
  const services = useServices({});
  const data = services.data?.items
    .filter(({ kind, archived }) => kind === "appointment" && !archived)
    .filter((service) => role === "manager" || isOfferedBy(service, staffId ?? ""));
  return { ...services, data };
}
