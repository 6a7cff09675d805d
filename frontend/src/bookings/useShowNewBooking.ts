import type { Booking } from "@studiolo/contract/bookings/routes";
import { useAddToCalendar } from "../calendar/useAddToCalendar";
import { goTo } from "../navigation/goTo";

/** Opens a booking that was just made, and puts it in the phone's calendar. */
export function useShowNewBooking(): (booking: Booking) => void {
  const addToCalendar = useAddToCalendar();
  return (booking) => {
    goTo("BookingDetail", { bookingId: booking.id });
    addToCalendar([booking]);
  };
}
