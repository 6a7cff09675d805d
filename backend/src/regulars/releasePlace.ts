import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { eq } from "drizzle-orm";
import { tellOfCancellation } from "../bookings/cancelBooking";
import { cancelBookings } from "../bookings/cancelBookings";
import { findUnmarkedBooking } from "../bookings/findBooking";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { together } from "../db/together";
import { deductVisits } from "../passes/visits";
import type { StaffActor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";

const flagAndPayment = prepared((db) =>
  db
    .select({ cannotComeAt: bookings.cannotComeAt, paid: bookings.paid })
    .from(bookings)
    .where(eq(bookings.id, arg("bookingId"))),
);

function outcomeText(visitKept: boolean, passId: string | null): string {
  if (!visitKept) return "The studio released the place free of charge.";
  return `As the deadline had passed, the studio kept ${passId ? "the visit from the pass" : "the payment"}.`;
}

/**
 * Cancels the booking of a client who cannot come, so the place goes to the waitlist either way.
 * Keeping the visit costs what a no-show would: a pass's visit or what was paid, and never a new debt.
 */
export async function releasePlace(
  tx: StudioTx,
  actor: StaffActor,
  { bookingId, keepVisit }: { bookingId: string; keepVisit: boolean },
): Promise<Booking> {
  const [place, { cannotComeAt, paid }] = await together(
    findUnmarkedBooking(tx, actor, bookingId),
    flagAndPayment(tx.db).execute({ bookingId }).then(only),
  );
  const { booking, session, card } = place;
  if (!cannotComeAt) throw new Refusal("coming_after_all", { name: card.name });

  const usedPasses = keepVisit ? await deductVisits(tx, [booking.id]) : undefined;
  const passId = usedPasses?.get(booking.id) ?? null;
  const visitKept = keepVisit && (passId !== null || paid > 0);
  tellOfCancellation(tx, actor, place, {
    title: "Booking cancelled",
    body: `${card.name}: ${sessionText(tx, session)}. ${outcomeText(visitKept, passId)}`,
  });
  const happened = visitKept ? "Cancelled late, visit kept" : "Released free";
  await cancelBookings(tx, actor, [place], { happened, visitKept });
  return { ...booking, status: "cancelled", passId };
}
