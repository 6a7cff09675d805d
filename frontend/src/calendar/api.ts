import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import { limits } from "@studiolo/contract/limits";
import { fetchAnswer } from "../api/fetchAnswer";
import type { AppThunk } from "../store/thunk";

/** Every page, since a booking that is missing from the list loses its event. */
export function fetchUpcoming(after?: string): AppThunk<Promise<MyBooking[]>> {
  return async (dispatch) => {
    const request = { when: "upcoming", limit: limits.pageRows, after } as const;
    const { items, next } = await dispatch(fetchAnswer(bookingsRoutes.listMyBookings, request));
    return next ? [...items, ...(await dispatch(fetchUpcoming(next)))] : items;
  };
}
