import { isBeforeCancelDeadline } from "@studiolo/contract/bookings/deadlines";
import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { useState, type ReactNode } from "react";
import { useAddToCalendar } from "../calendar/useAddToCalendar";
import { Button } from "../components/Button";
import { Row } from "../components/layout";
import { replaceWith } from "../navigation/goTo";
import { EnrolmentSheet } from "../regulars/EnrolmentSheet";
import { MoveBookingSheet } from "../regulars/MoveBookingSheet";
import { useNow } from "../store/hooks";
import { useEnterAsClient } from "./useEnterAsClient";

type Change = "move" | "series";

export function ChangeButtons({ booking }: { booking: MyBooking }): ReactNode {
  const { session, studio, clientId, clientName } = booking;
  const enterAsClient = useEnterAsClient();
  const addToCalendar = useAddToCalendar();
  const [change, setChange] = useState<Change>();
  const mayMove = isBeforeCancelDeadline(session.start, studio.cancelHours, useNow());
  const close = (): void => setChange(undefined);

  // The sheets work in the active studio.
  async function begin(chosen: Change): Promise<void> {
    await enterAsClient(studio.id);
    setChange(chosen);
  }

  function showMoved(moved: Booking): void {
    replaceWith("BookingDetail", { bookingId: moved.id });
    addToCalendar([moved]);
  }

  if (!mayMove && !session.seriesId) return null;
  return (
    <Row wrap>
      {mayMove && (
        <Button
          label="Move"
          spoken="Move booking"
          icon="corner-up-right"
          kind="secondary"
          grow
          onPress={() => begin("move")}
        />
      )}
      {session.seriesId !== null && (
        <Button
          label="Rest of the series"
          icon="repeat"
          kind="secondary"
          grow
          onPress={() => begin("series")}
        />
      )}
      {change === "move" && (
        <MoveBookingSheet
          bookingId={booking.id}
          clientName={clientName}
          session={session}
          onClose={close}
          onMoved={showMoved}
        />
      )}
      {change === "series" && (
        <EnrolmentSheet
          sessionId={session.id}
          clientId={clientId}
          clientName={clientName}
          onClose={close}
          onEnrolled={addToCalendar}
        />
      )}
    </Row>
  );
}
