import { isMarked } from "@studiolo/contract/attendance/register";
import type { AttendanceMark } from "@studiolo/contract/attendance/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import { found } from "@studiolo/contract/Refusal";
import { confirmBookings } from "../bookings/confirmBooking";
import { findActiveBookings, type FoundBooking } from "../bookings/findBooking";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { setBookingStatuses } from "../bookings/setBookingStatus";
import type { StudioTx } from "../db/studioTransaction";
import { deductVisits, type PassWish, type UsedPasses } from "../passes/visits";
import type { StaffActor } from "../platform/actor";

type Marking = FoundBooking & { mark: AttendanceMark };

function passWishOf({ booking, mark }: Marking): PassWish {
  if (mark.passId !== undefined) return mark.passId;
  if (isMarked(mark) === isMarked(booking)) return booking.passId;
  return isMarked(mark) ? undefined : null;
}

async function settlePasses(tx: StudioTx, actor: StaffActor, markings: Marking[]): Promise<UsedPasses> {
  const changing = markings.filter((marking) => passWishOf(marking) !== marking.booking.passId);
  const used: UsedPasses = new Map(markings.map(({ booking }) => [booking.id, booking.passId]));
  for (const [wish, group] of groupBy(changing, passWishOf)) {
    const bookingIds = group.map(({ booking }) => booking.id);
    (await deductVisits(tx, bookingIds, wish)).forEach((passId, bookingId) => used.set(bookingId, passId));
  }
  const inSameState = changing.filter(({ booking, mark }) => booking.status === mark.status);
  recordBookingChanges(tx, actor, "Pass changed", inSameState);
  return used;
}

function settleStatuses(tx: StudioTx, actor: StaffActor, markings: Marking[]): void {
  const changing = markings.filter(({ booking, mark }) => booking.status !== mark.status);
  const isConfirming = ({ booking, mark }: Marking): boolean =>
    booking.status === "pending" && mark.status === "confirmed";
  confirmBookings(tx, actor, changing.filter(isConfirming));
  const others = changing.filter((marking) => !isConfirming(marking));
  for (const [status, places] of groupBy(others, ({ mark }) => mark.status)) {
    setBookingStatuses(tx, actor, places, status);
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
  const places = await findActiveBookings(tx, actor, [...marksById.keys()]);
  const all = places.map((place) => ({ ...place, mark: found(marksById.get(place.booking.id), "booking") }));
  const applies = ({ booking, mark }: Marking): boolean => mark.onlyFrom?.includes(booking.status) ?? true;

  const used = await settlePasses(tx, actor, all.filter(applies));
  settleStatuses(tx, actor, all.filter(applies));
  return all.map((marking) => {
    const { booking, mark } = marking;
    return applies(marking)
      ? { ...booking, status: mark.status, passId: used.get(booking.id) ?? null }
      : booking;
  });
}
