import { placesLeftText } from "@studiolo/contract/bookings/wording";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { durationText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { useAddToCalendar } from "../calendar/useAddToCalendar";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { Sheet } from "../components/overlays/Sheet";
import { WhoIsItFor, type Attendee } from "../families/WhoIsItFor";
import { useMyWaitlist, useUpcomingBookings } from "../myBookings/api";
import { CommitButton } from "../myBookings/CommitButton";
import { DeadlineNote } from "../myBookings/DeadlineNote";
import { goTo } from "../navigation/goTo";
import { EnrolmentSheet } from "../regulars/EnrolmentSheet";
import { useStudio } from "../store/hooks";
import { useBookSession } from "./api";
import { JoinWaitlistPanel } from "./JoinWaitlistPanel";
import { OfferFacts } from "./OfferFacts";
import { useShowNewBooking } from "./useShowNewBooking";
import { WaitingPanel } from "./WaitingPanel";

interface BookSessionSheetProps {
  session: ListedSession;
  onClose(): void;
}

interface NextStepProps extends BookSessionSheetProps {
  attendee: Attendee;
  onEnrol(): void;
}

/** What this person can do about the session: open their booking, leave or join the waitlist, or book. */
function NextStep({ session, attendee, onClose, onEnrol }: NextStepProps): ReactNode {
  const { studio } = useStudio();
  const bookSession = useBookSession();
  const showNewBooking = useShowNewBooking();
  const isTheirs = (place: { sessionId: string; clientId: string }): boolean =>
    place.sessionId === session.id && place.clientId === attendee.id;
  const booking = useUpcomingBookings().data?.find(isTheirs);
  const entry = useMyWaitlist({}).data?.items.find(isTheirs);

  async function book(): Promise<void> {
    const made = await bookSession({ sessionId: session.id, clientId: attendee.id });
    onClose();
    showNewBooking(made);
  }

  function openBooking(bookingId: string): void {
    onClose();
    goTo("BookingDetail", { bookingId });
  }

  if (booking) {
    return (
      <>
        <Banner tone="good" text={attendee.isOwn ? "You have a place." : `${attendee.name} has a place.`} />
        <Button label="Open booking" kind="secondary" onPress={() => openBooking(booking.id)} />
      </>
    );
  }
  if (entry) return <WaitingPanel entry={entry} onLeft={onClose} />;
  if (session.freePlaces <= 0)
    return <JoinWaitlistPanel session={session} clientId={attendee.id} onJoined={onClose} />;
  return (
    <Column>
      <DeadlineNote start={session.start} studio={studio} />
      <CommitButton label={attendee.isOwn ? "Book my place" : `Book for ${attendee.name}`} onPress={book} />
      {session.seriesId !== null && (
        <Button label="Book the rest of the series" icon="repeat" kind="secondary" onPress={onEnrol} />
      )}
    </Column>
  );
}

export function BookSessionSheet({ session, onClose }: BookSessionSheetProps): ReactNode {
  const { studio } = useStudio();
  const addToCalendar = useAddToCalendar();
  const [enrolling, setEnrolling] = useState<Attendee>();

  if (enrolling) {
    return (
      <EnrolmentSheet
        sessionId={session.id}
        clientId={enrolling.id}
        clientName={enrolling.name}
        onClose={onClose}
        onEnrolled={addToCalendar}
      />
    );
  }
  return (
    <Sheet
      title={session.serviceName}
      lead={`${momentText(session.start, studio.timeZone)} · ${durationText(session.durationMin)}`}
      onClose={onClose}
    >
      <OfferFacts serviceId={session.serviceId} trainerName={session.trainerName}>
        <Fact label="Places" value={placesLeftText(session.freePlaces)} />
      </OfferFacts>
      <WhoIsItFor>
        {(attendee) => (
          <NextStep
            session={session}
            attendee={attendee}
            onClose={onClose}
            onEnrol={() => setEnrolling(attendee)}
          />
        )}
      </WhoIsItFor>
    </Sheet>
  );
}
