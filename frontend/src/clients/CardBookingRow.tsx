import type { CardBooking } from "@studiolo/contract/clients/card";
import { billText } from "@studiolo/contract/money/wording";
import { dayOf, timeOf } from "@studiolo/contract/time";
import { dateText, dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { BookingStatusPill } from "../myBookings/BookingStatusPill";
import { goTo } from "../navigation/goTo";
import { ServiceStripe } from "../services/ServiceStripe";
import { useStudio } from "../store/hooks";

export function CardBookingRow({ booking }: { booking: CardBooking }): ReactNode {
  const { studio, today } = useStudio();
  const date = dayOf(booking.start, studio.timeZone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <ListRow
      title={booking.serviceName}
      detail={`${isThisYear ? dayText(date) : dateText(date)}, ${timeOf(booking.start, studio.timeZone)}`}
      leading={<ServiceStripe colour={booking.colour} />}
      trailing={<BookingStatusPill status={booking.status} side="staff" />}
      onPress={() => goTo("SessionDetail", { sessionId: booking.sessionId })}
    >
      <Text kind="detail">
        {[booking.trainerName, billText(booking.bill, studio.currency)].filter(Boolean).join(" · ")}
      </Text>
    </ListRow>
  );
}
