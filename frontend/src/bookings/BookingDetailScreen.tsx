import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { addMinutes } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { AddToCalendar } from "../calendar/AddToCalendar";
import { Button } from "../components/Button";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useMyBooking, useUpcomingBookings } from "../myBookings/api";
import { goTo, useParams } from "../navigation/goTo";
import { ReviewCard } from "../reviews/ReviewCard";
import { useNow } from "../store/hooks";
import { BookingSummary } from "./BookingSummary";
import { CancelCard } from "./CancelCard";
import { ChangeButtons } from "./ChangeButtons";
import { useEnterAsClient } from "./useEnterAsClient";

function BookingActions({ booking }: { booking: MyBooking }): ReactNode {
  const { id, status, session, studio } = booking;
  const enterAsClient = useEnterAsClient();
  const isOver = addMinutes(session.start, session.durationMin) <= useNow();

  async function bookAgain(): Promise<void> {
    await enterAsClient(studio.id);
    goTo("Book", { serviceId: session.serviceId });
  }

  if (isUnmarked(status) && !isOver) {
    return (
      <>
        <AddToCalendar booking={{ id, studioId: studio.id }} />
        <ChangeButtons booking={booking} />
        <CancelCard booking={booking} />
      </>
    );
  }
  return (
    <>
      {status === "attended" && <ReviewCard studioId={studio.id} bookingId={id} />}
      <Button label="Book again" icon="calendar" kind="secondary" onPress={bookAgain} />
    </>
  );
}

export function BookingDetailScreen(): ReactNode {
  const { bookingId } = useParams<"BookingDetail">();
  const reading = useMyBooking({ bookingId });
  // Home has usually loaded it already, so the screen opens at once.
  const listed = useUpcomingBookings().data?.find(({ id }) => id === bookingId);
  const data = reading.data ?? listed;
  return (
    <Page
      area={data?.studio.name ?? "My bookings"}
      title={data?.session.serviceName ?? "Booking"}
      onRefresh={reading.refetch}
      narrow
    >
      <Loaded reading={{ ...reading, data }}>
        {(booking) => (
          <>
            <BookingSummary booking={booking} />
            <BookingActions key={booking.id} booking={booking} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
