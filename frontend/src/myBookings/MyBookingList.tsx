import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { bookingStatusText, coverText } from "@studiolo/contract/bookings/wording";
import { useState, type ReactNode } from "react";
import type { PagedReading } from "../api/definePages";
import { Button } from "../components/Button";
import { RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { BookingStatusPill } from "./BookingStatusPill";
import { PlaceRow } from "./PlaceRow";

const furtherRows = 20;

function MyBookingRow({ booking }: { booking: MyBooking }): ReactNode {
  const cover = coverText(booking);
  const status = booking.cannotCome ? "Can't come" : bookingStatusText(booking.status, "client");
  return (
    <PlaceRow
      place={booking}
      spokenState={cover ? `${status}, ${cover}` : status}
      onPress={() => goTo("BookingDetail", { bookingId: booking.id })}
    >
      {booking.cannotCome ? (
        <StatusPill label={status} tone="caution" />
      ) : (
        <BookingStatusPill status={booking.status} side="client" />
      )}
      {cover !== null && <Text kind="detail">{cover}</Text>}
    </PlaceRow>
  );
}

interface MyBookingListProps {
  bookings: MyBooking[];
  /** How many stand above "Show more". */
  firstRows: number;
  /** What "Show more" adds, for screen readers. */
  spoken: string;
  pages?: Pick<PagedReading<MyBooking>, "hasMore" | "loadMore">;
}

export function MyBookingList({ bookings, firstRows, spoken, pages }: MyBookingListProps): ReactNode {
  const [shownRows, setShownRows] = useState(firstRows);

  async function showMore(): Promise<void> {
    if (shownRows + furtherRows > bookings.length) await pages?.loadMore();
    setShownRows(shownRows + furtherRows);
  }

  return (
    <>
      <RowList>
        {bookings.slice(0, shownRows).map((booking) => (
          <MyBookingRow key={booking.id} booking={booking} />
        ))}
      </RowList>
      {(bookings.length > shownRows || pages?.hasMore) && (
        <Button label="Show more" spoken={`Show more ${spoken}`} kind="quiet" small onPress={showMore} />
      )}
    </>
  );
}
