import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import { limits } from "@studiolo/contract/limits";
import { siteRoutes } from "@studiolo/contract/site/routes";
import { defineDownload } from "../api/defineDownload";
import { fetchAnswer } from "../api/fetchAnswer";
import type { AppThunk } from "../store/thunk";

export const useDownloadEvent = defineDownload(siteRoutes.downloadBookingEvent);

/** Every page, since a booking that is missing from the list loses its event. */
export function fetchUpcoming(after?: string): AppThunk<Promise<MyBooking[]>> {
  return async (dispatch) => {
    const request = { when: "upcoming", limit: limits.pageRows, after } as const;
    const { items, next } = await dispatch(fetchAnswer(bookingsRoutes.listMyBookings, request));
    return next ? [...items, ...(await dispatch(fetchUpcoming(next)))] : items;
  };
}
