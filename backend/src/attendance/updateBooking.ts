import type { BookingUpdate } from "@studiolo/contract/attendance/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { cancelBooking } from "../bookings/cancelBooking";
import { findBooking } from "../bookings/findBooking";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { markBookings } from "./markBookings";

export async function updateBooking(
  tx: StudioTx,
  actor: Actor,
  { bookingId, status, passId }: BookingUpdate & { bookingId: string },
): Promise<Booking> {
  if (status === "cancelled") return cancelBooking(tx, actor, bookingId);
  if (actor.role !== "client") return only(await markBookings(tx, actor, [{ bookingId, status, passId }]));
  // Someone else's booking is not found, whatever was asked of it.
  await findBooking(tx, actor, bookingId);
  throw new Refusal("forbidden");
}
