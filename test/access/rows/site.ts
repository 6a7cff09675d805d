import { anySignIn, managerOnly, thoseInvolved, type AccessRows } from "../answers";

export const rows: AccessRows = {
  getWebsite: { answers: anySignIn() },
  updateWebsite: { answers: managerOnly(), request: () => ({ tagline: "Breathe" }) },
  downloadBookingEvent: { answers: thoseInvolved(), request: ({ booking }) => ({ bookingId: booking.id }) },
};
