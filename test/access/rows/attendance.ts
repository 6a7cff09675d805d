import { thoseInvolved, type AccessRows } from "../answers";

export const rows: AccessRows = {
  updateBooking: {
    answers: thoseInvolved(),
    request: ({ booking }) => ({ bookingId: booking.id, status: "cancelled" }),
  },
};
