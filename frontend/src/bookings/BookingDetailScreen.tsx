import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import type { ReactNode } from "react";
import { AddToCalendar } from "../calendar/AddToCalendar";
import { Button } from "../components/Button";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useMyBooking, usePastBookings, useUpcomingBookings } from "../myBookings/api";
import { goTo, replaceWith, useParams } from "../navigation/goTo";
import { ReviewCard } from "../reviews/ReviewCard";
import { useNow } from "../store/hooks";
import { BookingSummary } from "./BookingSummary";
import { CancelCard } from "./CancelCard";
import { ChangeButtons } from "./ChangeButtons";
import { useEnterAsClient } from "./useEnterAsClient";

function BookingActions({ booking }: { booking: MyBooking }): ReactNode {
  const { id, status, session, studio, movedToId } = booking;
  const enterAsClient = useEnterAsClient();
  const isOver = hasEnded(session, useNow());

  async function bookAgain(): Promise<void> {
    await enterAsClient(studio.id);
    goTo("Book", { serviceId: session.serviceId });
  }

  if (movedToId) {
    return (
      <Button
        label="Open the new booking"
        onPress={() => replaceWith("BookingDetail", { bookingId: movedToId })}
      />
    );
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
  const listed = [useUpcomingBookings(), usePastBookings()].flatMap((list) => list.data ?? []);
  const data = reading.data ?? listed.find(({ id }) => id === bookingId);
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
