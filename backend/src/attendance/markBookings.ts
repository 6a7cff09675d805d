import { isMarked } from "@studiolo/contract/attendance/register";
import type { AttendanceMark } from "@studiolo/contract/attendance/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import { found } from "@studiolo/contract/Refusal";
import { findActiveBookings, type FoundBooking } from "../bookings/findBooking";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { tellOfConfirmations } from "../bookings/tellOfConfirmations";
import type { StudioTx } from "../db/studioTransaction";
import { together } from "../db/together";
import { dropEarlyWaivers } from "../money/dropEarlyWaivers";
import { writeLedger } from "../passes/ledger";
import { loadVisits, type VisitsWithWallet } from "../passes/loadVisits";
import { savePassChoice } from "../passes/savePassChoice";
import { settleVisits, type PassWish, type UsedPasses } from "../passes/visits";
import type { StaffActor } from "../platform/actor";

type Marking = FoundBooking & { mark: AttendanceMark };

const logged: Record<AttendanceMark["status"], string> = {
  pending: "Set back to unconfirmed",
  confirmed: "Confirmed",
  attended: "Marked attended",
  noshow: "Marked no-show",
};

const isUnmarking = ({ booking, mark }: Marking): boolean => isMarked(booking) && !isMarked(mark);

function passWishOf(marking: Marking): PassWish {
  const { booking, mark } = marking;
  if (mark.passId !== undefined) return mark.passId;
  if (isMarked(mark) && mark.status !== booking.status) return booking.passId ?? undefined;
  return isUnmarking(marking) ? null : booking.passId;
}

/** Removing a mark gives the visit back anyway, so null is no choice there. */
function choosesPass(marking: Marking): boolean {
  const { passId, isUndo } = marking.mark;
  if (passId === undefined || isUndo) return false;
  return passId !== null || !isUnmarking(marking);
}

function saveChoices(tx: StudioTx, markings: Marking[]): void {
  for (const [passId, group] of groupBy(markings.filter(choosesPass), ({ mark }) => mark.passId ?? null)) {
    const bookingIds = group.map(({ booking }) => booking.id);
    savePassChoice(tx, bookingIds, passId);
  }
}

/** Plain marks only ever use visits, so their passes can be read at once, beside the bookings. */
async function readPassesAhead(tx: StudioTx, marks: AttendanceMark[]): Promise<VisitsWithWallet | null> {
  const arePlain = marks.every((mark) => isMarked(mark) && mark.passId === undefined);
  const bookingIds = marks.map(({ bookingId }) => bookingId);
  return arePlain ? loadVisits(tx, bookingIds) : null;
}

const changesStatus = ({ booking, mark }: Marking): boolean => booking.status !== mark.status;

async function saveMarks(
  tx: StudioTx,
  actor: StaffActor,
  markings: Marking[],
  readAhead: VisitsWithWallet | null,
): Promise<UsedPasses> {
  const changing = markings.filter((marking) => passWishOf(marking) !== marking.booking.passId);
  const used: UsedPasses = new Map(markings.map(({ booking }) => [booking.id, booking.passId]));
  let unsavedStatuses = Object.fromEntries(
    markings.filter(changesStatus).map(({ booking, mark }) => [booking.id, mark.status]),
  );
  for (const [wish, group] of groupBy(changing, passWishOf)) {
    const bookingIds = new Set(group.map(({ booking }) => booking.id));
    const { visits, wallet } = readAhead ?? (await loadVisits(tx, [...bookingIds], wish));
    const unsettled = visits.filter(({ bookingId }) => bookingIds.has(bookingId));
    const settled = settleVisits(tx, { visits: unsettled, wallet }, wish, unsavedStatuses);
    settled.forEach((passId, bookingId) => used.set(bookingId, passId));
    unsavedStatuses = {};
  }
  writeLedger(tx, [], unsavedStatuses);
  saveChoices(tx, markings);
  const forgiven = markings.filter((marking) => marking.waived > 0 && isUnmarking(marking));
  const sessionIds = forgiven.map(({ session }) => session.id);
  dropEarlyWaivers(tx, sessionIds);
  const inSameState = changing.filter((marking) => !changesStatus(marking));
  recordBookingChanges(tx, actor, "Pass changed", inSameState);
  return used;
}

function announceStatuses(tx: StudioTx, actor: StaffActor, markings: Marking[]): void {
  const isConfirming = ({ booking, mark }: Marking): boolean =>
    booking.status === "pending" && mark.status === "confirmed";
  tellOfConfirmations(tx, markings.filter(isConfirming));
  for (const [status, places] of groupBy(markings.filter(changesStatus), ({ mark }) => mark.status)) {
    recordBookingChanges(tx, actor, logged[status], places);
  }
}

/**
 * Brings bookings to the given states. Marking uses a visit and unmarking gives it back;
 * a repeated mark, or a change between attended and no-show, uses no second one.
 */
export async function markBookings(
  tx: StudioTx,
  actor: StaffActor,
  marks: AttendanceMark[],
): Promise<Booking[]> {
  const marksById = new Map(marks.map((mark) => [mark.bookingId, mark]));
  const [places, readAhead] = await together(
    findActiveBookings(tx, actor, [...marksById.keys()]),
    readPassesAhead(tx, marks),
  );
  const all = places.map((place) => ({ mark: found(marksById.get(place.booking.id), "booking"), ...place }));
  const applies = ({ booking, mark }: Marking): boolean => mark.onlyFrom?.includes(booking.status) ?? true;

  const used = await saveMarks(tx, actor, all.filter(applies), readAhead);
  announceStatuses(tx, actor, all.filter(applies));
  return all.map((marking) => {
    const { booking, mark } = marking;
    return applies(marking)
      ? { ...booking, status: mark.status, passId: used.get(booking.id) ?? null }
      : booking;
  });
}
