import { isUnmarked } from "@studiolo/contract/bookings/routes";
import type { ClientCard } from "@studiolo/contract/clients/card";
import type { ReactNode } from "react";
import { useAppointmentServices } from "../appointments/useAppointmentServices";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { goTo } from "../navigation/goTo";
import { useNow, useStudio } from "../store/hooks";
import { CardBookingRow } from "./CardBookingRow";

export function CardHistory({ card }: { card: ClientCard }): ReactNode {
  const { studio } = useStudio();
  const now = useNow();
  const appointmentServices = useAppointmentServices().data ?? [];
  const { id: clientId, bookings, bookingCount } = card;
  const ahead = bookings.filter(({ start, status }) => start > now && isUnmarked(status)).reverse();
  const behind = bookings.filter((booking) => !ahead.includes(booking));
  const canBookTime = !card.archived && appointmentServices.length > 0;
  const seeAll = { label: `See all ${bookingCount}`, onPress: () => goTo("ClientBookings", { clientId }) };

  return (
    <>
      {(ahead.length > 0 || canBookTime) && (
        <Card title="Upcoming">
          <RowList>
            {ahead.map((booking) => (
              <CardBookingRow key={booking.id} booking={booking} />
            ))}
          </RowList>
          {canBookTime && (
            <Button
              label="Book a free time"
              icon="clock"
              kind="secondary"
              onPress={() => goTo("NewAppointment", { clientId })}
            />
          )}
        </Card>
      )}
      <Card title="History" link={bookingCount > bookings.length ? seeAll : undefined}>
        <RowList>
          {behind.length === 0 && <Text ink="second">No visits yet.</Text>}
          {behind.map((booking) => (
            <CardBookingRow key={booking.id} booking={booking} />
          ))}
        </RowList>
      </Card>
      {bookings.length > 0 && <ZoneNote timeZone={studio.timeZone} />}
    </>
  );
}
