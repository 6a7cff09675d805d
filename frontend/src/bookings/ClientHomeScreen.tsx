import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import type { Family } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import type { PagedReading } from "../api/definePages";
import { useRefetch } from "../api/useRefetch";
import { Banner } from "../components/Banner";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useFamily } from "../families/api";
import { IsThisYou } from "../families/IsThisYou";
import { useMyWaitlist, usePastBookings, useUpcomingBookings } from "../myBookings/api";
import { MyBookingList } from "../myBookings/MyBookingList";
import { goTo } from "../navigation/goTo";
import { MyPasses } from "../passes/MyPasses";
import { useStudio } from "../store/hooks";
import { MyWaitlistCard } from "./MyWaitlistCard";

function FamilyNotes({ family }: { family: Family }): ReactNode {
  const { studio, money } = useStudio();
  const unsure = family.items.find((member) => member.isUnsure);
  return (
    <>
      {unsure && <IsThisYou card={unsure} />}
      {family.due > 0 && (
        <Banner
          tone="caution"
          icon="credit-card"
          text={`${money(family.due)} is due at ${studio.name}.`}
          action={family.items.length > 1 ? { label: "See whose", onPress: () => goTo("Family") } : undefined}
        />
      )}
    </>
  );
}

function UpcomingCard({ reading }: { reading: PagedReading<MyBooking> }): ReactNode {
  const { words } = useStudio();
  return (
    <Card title="Upcoming" testID="upcoming-bookings">
      <Loaded reading={reading}>
        {(bookings) =>
          bookings.length === 0 ? (
            <Blank
              icon="calendar"
              title="No upcoming bookings"
              actions={[{ label: `Book ${words.aSession}`, onPress: () => goTo("Book") }]}
            />
          ) : (
            <MyBookingList bookings={bookings} firstRows={4} spoken="upcoming bookings" pages={reading} />
          )
        }
      </Loaded>
    </Card>
  );
}

function PastCard({ reading }: { reading: PagedReading<MyBooking> }): ReactNode {
  if (reading.data?.length === 0) return null;
  return (
    <Card title="Past and cancelled" testID="past-bookings">
      <Loaded reading={reading}>
        {(bookings) => (
          <MyBookingList bookings={bookings} firstRows={3} spoken="past bookings" pages={reading} />
        )}
      </Loaded>
    </Card>
  );
}

/** The account's bookings, waitlist places and passes in all its studios. */
export function ClientHomeScreen(): ReactNode {
  const upcoming = useUpcomingBookings();
  const past = usePastBookings();
  const waitlist = useMyWaitlist({});
  const family = useFamily({});
  const refresh = useRefetch(["bookings", "passes", "studio"]);
  return (
    <Page area="Home" title="My bookings" onRefresh={refresh}>
      <SideBySide>
        <Column gap="base">
          {family.data && <FamilyNotes family={family.data} />}
          <UpcomingCard reading={upcoming} />
          <MyWaitlistCard reading={waitlist} />
        </Column>
        <Column gap="base">
          <MyPasses />
          <PastCard reading={past} />
        </Column>
      </SideBySide>
    </Page>
  );
}
