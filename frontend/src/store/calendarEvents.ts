import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CalendarEvent } from "../device/services";
import { signedOut } from "./account";

export interface SeenBooking {
  /** Null for a booking that has no event here. An id means something on this device alone. */
  eventId: string | null;
  event: CalendarEvent;
}

export interface CalendarState {
  /** From the first event on, new bookings get one too, whoever made them. */
  isFollowing: boolean;
  bookings: Record<string, SeenBooking>;
}

const initialState: CalendarState = { isFollowing: false, bookings: {} };

export const calendarSlice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    bookingSeen(
      state,
      { payload: { bookingId, ...seen } }: PayloadAction<SeenBooking & { bookingId: string }>,
    ) {
      state.bookings[bookingId] = seen;
      state.isFollowing ||= seen.eventId !== null;
    },
    bookingGone(state, { payload: bookingId }: PayloadAction<string>) {
      delete state.bookings[bookingId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { bookingSeen, bookingGone } = calendarSlice.actions;
