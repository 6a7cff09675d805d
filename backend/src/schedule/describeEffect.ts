import { groupBy } from "@studiolo/contract/groupBy";
import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import type { PersonToCall } from "../notices/peopleToCall";
import type { Place } from "./findPlaces";
import type { StoredSession } from "./storedSessions";

function eachOnce<Item extends { id: string }>(items: Item[]): Item[] {
  return [...groupBy(items, ({ id }) => id).values()].map(([first]) => first);
}

export function describeEffect(
  sessions: StoredSession[],
  places: Place[],
  callList: PersonToCall[],
): ChangeEffect {
  return {
    sessions: sessions.map(({ id, serviceName, start }) => ({ id, serviceName, start })),
    bookings: places.filter(({ bookingId }) => bookingId).length,
    people: eachOnce(places.map(({ clientId, name }) => ({ id: clientId, name }))),
    callList: eachOnce(callList),
  };
}
