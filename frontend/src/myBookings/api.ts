import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import { limits } from "@studiolo/contract/limits";
import { definePages, type PagedReading } from "../api/definePages";
import { defineRead } from "../api/defineRead";

const pastPageRows = 20;

const useMyBookings = definePages(bookingsRoutes.listMyBookings);
export const useMyBooking = defineRead(bookingsRoutes.getMyBooking);
export const useMyWaitlist = defineRead(bookingsRoutes.listMyWaitlist);

export function useUpcomingBookings(): PagedReading<MyBooking> {
  return useMyBookings({ when: "upcoming", limit: limits.pageRows });
}

export function usePastBookings(): PagedReading<MyBooking> {
  return useMyBookings({ when: "past", limit: pastPageRows });
}
