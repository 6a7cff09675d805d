import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import type { ReactNode } from "react";
import { useBackgroundSync } from "../api/useBackgroundSync";
import { useAppSelector } from "../store/hooks";
import { syncCalendar } from "./syncCalendar";

const sync = syncCalendar();

export function CalendarKeeper(): ReactNode {
  const isFollowing = useAppSelector((state) => state.calendar.isFollowing);
  useBackgroundSync(isFollowing ? sync : null, bookingsRoutes.listMyBookings.topics, 0);
  return null;
}
