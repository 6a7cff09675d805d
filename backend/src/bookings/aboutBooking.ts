import type { StaffNoticeDraft } from "../notices/notify";
import type { BookingInSession } from "./recordBookingChanges";

type About = Required<Pick<StaffNoticeDraft, "subject" | "staffId" | "bookingId">>;

/** A staff notice of a booking opens the session, reaches its trainer, and is deleted with the client's account. */
export function aboutBooking({ booking, session }: BookingInSession): About {
  return {
    subject: { type: "session", id: booking.sessionId },
    staffId: session.trainerId,
    bookingId: booking.id,
  };
}
