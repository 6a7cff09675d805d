import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, gt, sql } from "drizzle-orm";
import { cancelBookings } from "../bookings/cancelBookings";
import { findBookings } from "../bookings/findBooking";
import { removeEntries } from "../bookings/removeEntries";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isUnmarkedBooking, waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { staff } from "../db/tables/studios";
import { removeAccountChats } from "../inbox/accountChats";
import type { ClientActor } from "../platform/actor";
import { removeAccountReviews } from "../reviews/accountReviews";
import { releaseCards } from "./releaseCards";
import { removeNoticesAbout } from "./removeNoticesAbout";
import { tellStaffOfLeaving } from "./tellStaffOfLeaving";

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function giveUpPlaces(tx: StudioTx, actor: ClientActor, cardIds: string[]): Promise<void> {
  const entries = await tx.db
    .select({ id: waitlistEntries.id })
    .from(waitlistEntries)
    .where(isOneOf(waitlistEntries.clientId, cardIds));
  removeEntries(tx, idsOf(entries));
  const future = await tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .where(and(isOneOf(bookings.clientId, cardIds), isUnmarkedBooking, gt(sessions.start, tx.now)))
    .orderBy(sessions.start);
  const places = await findBookings(tx, actor, idsOf(future));
  tellStaffOfLeaving(tx, actor, places);
  await cancelBookings(tx, actor, places);
}

/** Takes an account out of one studio. Its staff record keeps its history and unpaid pay, as after a removal. */
export async function leaveStudio(tx: StudioTx, actor: ClientActor): Promise<void> {
  const { userId } = actor;
  if (tx.studio.ownerId === userId) throw new Refusal("account_owns_studio", { names: [tx.studio.name] });
  const cards = await tx.db
    .select({ id: clients.id })
    .from(clients)
    .where(and(eq(clients.userId, userId), eq(clients.studioId, tx.studio.id)));

  // First, or the notices of the cancellations would go too.
  await removeNoticesAbout(tx, userId);
  await giveUpPlaces(tx, actor, idsOf(cards));
  await removeAccountChats(tx, userId);
  await removeAccountReviews(tx, userId);
  await releaseCards(tx, actor, idsOf(cards));
  await tx.db
    .update(staff)
    .set({ userId: null, removedAt: sql`coalesce(${staff.removedAt}, ${tx.now})` })
    .where(and(eq(staff.userId, userId), eq(staff.studioId, tx.studio.id)));
}
