import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { DayRange } from "@studiolo/contract/time";
import type { Reading } from "../api/defineRead";
import { useSessions } from "../sessions/api";
import { useNow } from "../store/hooks";

/** The sessions of a range that can still be booked or waited for. Choosing a service asks for nothing new. */
export function useOpenSessions(range: DayRange | null, serviceId?: string): Reading<ListedSession[]> {
  const now = useNow();
  const sessions = useSessions(range);
  const data = sessions.data?.items
    .filter(({ status, isAppointment, start }) => status === "scheduled" && !isAppointment && start > now)
    .filter((session) => !serviceId || session.serviceId === serviceId);
  return { ...sessions, data };
}
