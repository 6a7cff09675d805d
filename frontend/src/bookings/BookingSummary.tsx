import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { coverText } from "@studiolo/contract/bookings/wording";
import { addMinutes, dayOf, timeOf } from "@studiolo/contract/time";
import { vocabulary } from "@studiolo/contract/vocabulary";
import { longDayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { foreignZoneName } from "../components/ZoneNote";
import { BookingStatusPill } from "../myBookings/BookingStatusPill";
import { useNow } from "../store/hooks";

function statusSentence({ status, session, studio, cannotCome, movedToId }: MyBooking): string | null {
  if (movedToId) return "This booking was moved to another time.";
  if (session.status === "cancelled" && !session.isAppointment) {
    return `The studio cancelled this ${vocabulary[studio.field].session}.`;
  }
  return status === "pending" && !cannotCome ? "Your place is held. The studio has yet to confirm it." : null;
}

export function BookingSummary({ booking }: { booking: MyBooking }): ReactNode {
  const { session, studio } = booking;
  const { timeZone } = studio;
  const now = useNow();
  const day = dayOf(session.start, timeZone);
  const year = day.slice(0, 4);
  const end = addMinutes(session.start, session.durationMin);
  const sentence = end > now || booking.status === "cancelled" ? statusSentence(booking) : null;
  const cover = coverText(booking);

  return (
    <>
      <Card dark>
        <Row spread wrap>
          <Text kind="heading" ink="white">
            {longDayText(day)} {!dayOf(now, timeZone).startsWith(year) && year}
          </Text>
          {booking.cannotCome ? (
            <StatusPill label="Can't come" tone="caution" />
          ) : (
            <BookingStatusPill status={booking.status} side="client" />
          )}
        </Row>
        <Column gap="none">
          <Text kind="hero" ink="white">
            {timeOf(session.start, timeZone)}
          </Text>
          <Text ink="onNavyFaint">
            until {timeOf(end, timeZone)} {foreignZoneName(timeZone)}
          </Text>
        </Column>
        {sentence !== null && <Text ink="onNavy">{sentence}</Text>}
      </Card>
      <Card>
        {booking.isForFamily && <Fact label="For" value={booking.clientName} />}
        <Fact label={vocabulary[studio.field].Trainer} value={session.trainerName} />
        {cover !== null && <Fact label="Payment" value={cover} />}
      </Card>
    </>
  );
}
