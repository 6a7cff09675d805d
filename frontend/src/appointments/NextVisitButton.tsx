import type { Session } from "@studiolo/contract/schedule/shapes";
import { addDays, timeOf } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

/** Starts a booking of the same client, service and master, at the same time a week later. */
export function NextVisitButton({ visit, clientId }: { visit: Session; clientId: string }): ReactNode {
  const { studio, today } = useStudio();
  const { serviceId, trainerId } = visit;
  const date = addDays(visit.date, 7);
  const when = date >= today && { date, time: timeOf(visit.start, studio.timeZone) };
  return (
    <Button
      label="Book the next visit"
      icon="calendar"
      kind="secondary"
      onPress={() => goTo("NewAppointment", { clientId, serviceId, trainerId, ...when })}
    />
  );
}
