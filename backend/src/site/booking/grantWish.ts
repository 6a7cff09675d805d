import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { id, name, wholeNumber } from "@studiolo/contract/values";
import { z } from "zod";
import { bookAppointment } from "../../appointments/bookAppointment";
import { bookSession } from "../../bookings/bookSession";
import { joinWaitlist } from "../../bookings/joinWaitlist";
import { isSameName } from "../../cards/ownCard";
import { type StudioTx } from "../../db/studioTransaction";
import { addChild } from "../../families/addChild";
import { listFamily } from "../../families/listFamily";
import { updateFamilyMember } from "../../families/updateFamilyMember";
import type { ClientActor } from "../../platform/actor";
import type { Site } from "../web/enterSite";
import { writeFromSite } from "../web/writeFromSite";
import { bookingPath } from "./bookingLink";
import { queueConfirmation } from "./confirmationMail";
import { findGrantedBooking } from "./findGrantedBooking";
import type { Wanted } from "./readWish";

export const bookingChoices = z.object({
  who: z.union([z.enum(["me", "child"]), id]).default("me"),
  childName: name.optional(),
  /** Given only by the waitlist's form, so that nobody who asked to book is put on a waitlist. */
  noticeHours: z.coerce.number().pipe(wholeNumber(0, 720)).optional(),
});
type BookingChoices = z.infer<typeof bookingChoices>;

export function checkChildIsNamed({ who, childName }: BookingChoices): void {
  if (who === "child" && !childName) throw invalidField("childName", "Enter your child’s name");
}

/** The card that was chosen. Undefined is the visitor's own, which booking makes if need be. */
async function chosenCardId(
  tx: StudioTx,
  visitor: ClientActor,
  { who, childName = "" }: BookingChoices,
): Promise<string | undefined> {
  if (who !== "me" && who !== "child") return who;
  const { items: family } = await listFamily(tx, visitor);
  if (who === "child") {
    const known = family.find((member) => isSameName(member.name, childName));
    return (known ?? (await addChild(tx, visitor, { name: childName }))).id;
  }
  // The form offered these by name, so choosing "me" beside them answers "Is this you?" with no.
  for (const member of family.filter(({ isUnsure }) => isUnsure)) {
    await updateFamilyMember(tx, visitor, { clientId: member.id, relation: "family" });
  }
  return undefined;
}

function bookOrJoin(
  site: Site,
  visitor: ClientActor,
  wanted: Wanted,
  choices: BookingChoices,
): Promise<string> {
  return writeFromSite(site, ["bookings", "schedule", "clients"], async (tx) => {
    const clientId = await chosenCardId(tx, visitor, choices);
    const { noticeHours } = choices;
    const isSession = "sessionId" in wanted;
    if (isSession && noticeHours !== undefined) {
      await joinWaitlist(tx, visitor, { clientId, noticeHours, ...wanted });
      return `${site.home}/bookings?joined`;
    }
    const { id: bookingId } = await (isSession
      ? bookSession(tx, visitor, { clientId, ...wanted })
      : bookAppointment(tx, visitor, { clientId, ...wanted }));
    queueConfirmation(tx, visitor, bookingId);
    return `${bookingPath(tx, bookingId, visitor.userId)}?new`;
  });
}

/** Books or joins the waitlist, and gives the path of the page that shows the outcome. */
export async function grantWish(
  site: Site,
  visitor: ClientActor,
  wanted: Wanted,
  choices: BookingChoices,
): Promise<string> {
  try {
    return await bookOrJoin(site, visitor, wanted, choices);
  } catch (error) {
    // A form without JavaScript cannot stop a double tap, so what is in the way may be their own booking.
    const isTaken = error instanceof Refusal && ["already_booked", "time_not_free"].includes(error.code);
    const booking = isTaken && (await findGrantedBooking(site, visitor, wanted, choices));
    if (!booking) throw error;
    return bookingPath(site, booking.id, visitor.userId);
  }
}
