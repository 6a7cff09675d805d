import { anySignIn, managerOnly, staffOnly, thoseInvolved, type AccessRows } from "../answers";

export const rows: AccessRows = {
  getSession: { answers: anySignIn(), request: ({ session }) => ({ sessionId: session.id }) },
  listRegisters: { answers: staffOnly(), request: () => ({ from: "2027-03-03", to: "2027-03-04" }) },
  updateBooking: {
    answers: thoseInvolved(),
    request: ({ booking }) => ({ bookingId: booking.id, status: "cancelled" }),
  },
  markBookings: {
    answers: staffOnly(),
    request: ({ booking }) => ({ marks: [{ bookingId: booking.id, status: "attended" }] }),
  },
  changeBookingPrice: {
    answers: managerOnly(),
    request: ({ booking }) => ({ bookingId: booking.id, price: 500, reason: "Trial" }),
  },
};
