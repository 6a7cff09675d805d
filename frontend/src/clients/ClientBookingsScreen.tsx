import type { ReactNode } from "react";
import { useClientCard } from "../cards/api";
import { Blank } from "../components/Blank";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { ZoneNote } from "../components/ZoneNote";
import { useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useClientBookings } from "./api";
import { CardBookingRow } from "./CardBookingRow";

export function ClientBookingsScreen(): ReactNode {
  const { clientId } = useParams<"ClientBookings">();
  const { words, studio } = useStudio();
  const card = useClientCard({ clientId }).data;
  const pages = useClientBookings({ clientId });
  return (
    <Page area={words.Client} title="All bookings" lead={card?.name} narrow fixed>
      <ZoneNote timeZone={studio.timeZone} />
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        row={(booking) => <CardBookingRow booking={booking} />}
        blank={<Blank icon="calendar" title="No bookings yet" />}
      />
    </Page>
  );
}
