import { isBeforeCancelDeadline } from "@studiolo/contract/bookings/deadlines";
import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { isUnmarked, type BookingStatus } from "@studiolo/contract/bookings/routes";
import { bookingStatusText, coverText, deadlineText } from "@studiolo/contract/bookings/wording";
import type { ReactNode } from "react";
import { Icon } from "../parts/Icon";
import { InnerPage } from "../parts/InnerPage";
import { Note } from "../parts/Note";
import { useSite } from "../parts/useSite";
import { Ticket } from "./Ticket";

export const bookingHeadlines: Record<BookingStatus, string> = {
  pending: "Your place is held",
  confirmed: "You are booked",
  attended: "Thank you for coming",
  noshow: "We missed you",
  cancelled: "This booking is cancelled",
};

function WayOut({ booking }: { booking: MyBooking }): ReactNode {
  const { studio, now } = useSite();
  if (booking.cannotCome) {
    return (
      <>
        <Note tone="caution" text="The studio knows that you can’t come, and will decide about the visit." />
        <button className="button secondary" name="change" value="coming">
          I can come after all
        </button>
      </>
    );
  }
  if (!isBeforeCancelDeadline(booking.session.start, studio.cancelHours, now)) {
    return (
      <button className="button secondary" name="change" value="cannotCome">
        Tell the studio I can’t come
      </button>
    );
  }
  return (
    <details>
      <summary className="button secondary">Cancel booking</summary>
      <div className="stack tight">
        <small>Cancelling is free, and the place goes to someone else.</small>
        <button className="button danger" name="change" value="cancel">
          Yes, cancel it
        </button>
      </div>
    </details>
  );
}

interface ManagePageProps {
  booking: MyBooking;
  path: string;
  isNew?: boolean;
  problem?: string;
}

export function ManagePage({ booking, path, isNew, problem }: ManagePageProps): ReactNode {
  const site = useSite();
  const { status, session } = booking;
  const isAhead = isUnmarked(status) && session.start > site.now;
  const back = site.visitor ? { label: "My bookings", href: `${site.home}/bookings` } : undefined;
  return (
    <InnerPage title={bookingHeadlines[status]} lead={`For ${booking.clientName}`} back={back} narrow>
      <Note tone="danger" text={problem} />
      {isNew && isAhead && (
        <Note tone="good" text="We have e-mailed you the details, with a link to this page." />
      )}
      <Ticket
        visit={session}
        state={bookingStatusText(status, "client")}
        cost={coverText(booking)}
        terms={isAhead ? deadlineText(session.start, site.studio, site.now) : undefined}
      />
      {isAhead ? (
        <form method="post" action={path} className="stack tight">
          <a className="button" href={`${path}/event.ics`}>
            <Icon name="calendar" />
            Add to calendar
          </a>
          <WayOut booking={booking} />
        </form>
      ) : (
        <a className="button" href={`${site.home}/book`}>{`Book ${site.words.aSession}`}</a>
      )}
    </InnerPage>
  );
}
