import type { CardBooking } from "@studiolo/contract/clients/card";
import type { List } from "@studiolo/contract/values";
import { pageById, type PageWish } from "../db/paging";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { readCardFile } from "./readCardFile";

export function listClientBookings(
  context: StudioContext,
  actor: StaffActor,
  { clientId, ...wish }: PageWish & { clientId: string },
): Promise<List<CardBooking>> {
  return pageById(wish, async ({ after, limit }) => {
    const { history, describe } = await readCardFile(context, actor, clientId);
    const first = history.findIndex(({ bookingId }) => bookingId === after) + 1;
    const isCursorUnknown = after !== null && first === 0;
    return isCursorUnknown ? [] : history.slice(first, first + limit).map(describe);
  });
}
