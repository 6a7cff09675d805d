import { dayOf, timeOf, type Instant } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import { useAppSelector, useMembership, useNow } from "./hooks";
import type { CopiesState } from "./savedCopies";

function newestOf({ byKey }: CopiesState, keyPart: string): Instant | undefined {
  const times = Object.entries(byKey).flatMap(([key, copy]) => (key.includes(keyPart) ? copy.askedAt : []));
  return times.sort().at(-1);
}

/** "today at 09:30": when the copy of this key was saved, or without one the newest of the active mode. */
export function useLastUpdate(key?: string): string | undefined {
  const membership = useMembership();
  const now = useNow();
  // Staff look at their studio, and clients at their own bookings.
  const keyPart = key ?? (membership?.staffId ? membership.studio.id : "/me/");
  const updatedAt = useAppSelector(({ copies }) => newestOf(copies, keyPart));
  if (!updatedAt || !membership) return undefined;
  const { timeZone } = membership.studio;
  const day = dayOf(updatedAt, timeZone);
  return `${day === dayOf(now, timeZone) ? "today" : dayText(day)} at ${timeOf(updatedAt, timeZone)}`;
}
