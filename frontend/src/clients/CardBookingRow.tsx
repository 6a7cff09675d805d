import { bookingStatusText } from "@studiolo/contract/bookings/wording";
import type { CardBooking } from "@studiolo/contract/clients/card";
import type { Bill } from "@studiolo/contract/money/shapes";
import { billText } from "@studiolo/contract/money/wording";
import { dayOf, timeOf } from "@studiolo/contract/time";
import { dateText, dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../components/layout";
import { ListRow } from "../components/ListRow";
import { BillPill } from "../money/BillPill";
import { BookingStatusPill } from "../myBookings/BookingStatusPill";
import { goTo } from "../navigation/goTo";
import { ServiceStripe } from "../services/ServiceStripe";
import { useStudio } from "../store/hooks";
import { space } from "../theme";

/** Beside a date, what is left on the pass today would read as what was left on that day. */
function withoutVisitsLeft(bill: Bill): Bill {
  return { ...bill, cover: bill.cover && { ...bill.cover, visitsLeft: null } };
}

export function CardBookingRow({ booking }: { booking: CardBooking }): ReactNode {
  const { studio, today } = useStudio();
  const date = dayOf(booking.start, studio.timeZone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const when = `${isThisYear ? dayText(date) : dateText(date)}, ${timeOf(booking.start, studio.timeZone)}`;
  const { serviceName, status } = booking;
  const bill = withoutVisitsLeft(booking.bill);
  return (
    <ListRow
      title={serviceName}
      detail={`${when} · ${booking.trainerName}`}
      spoken={[serviceName, when, bookingStatusText(status, "staff"), billText(bill, studio.currency)]
        .filter(Boolean)
        .join(", ")}
      leading={<ServiceStripe colour={booking.colour} />}
      onPress={() => goTo("SessionDetail", { sessionId: booking.sessionId })}
    >
      <Row wrap gap="hair" style={styles.pills}>
        <BookingStatusPill status={status} side="staff" />
        <BillPill bill={bill} currency={studio.currency} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: space.hair },
});
