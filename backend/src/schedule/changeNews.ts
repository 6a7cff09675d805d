import { groupBy } from "@studiolo/contract/groupBy";
import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import { timeOf } from "@studiolo/contract/time";
import { countText, durationText, momentText } from "@studiolo/contract/wording";
import type { StudioContext } from "../db/studioContext";
import { sessionText } from "../sessions/findSession";
import type { Place, PlaceNews } from "./findPlaces";
import type { StoredSession } from "./storedSessions";

export interface SessionChange {
  before: StoredSession;
  after: StoredSession;
}

const seenByClients = ["serviceId", "trainerId", "start", "durationMin"] as const;

export function concernsClients({ before, after }: SessionChange): boolean {
  return seenByClients.some((field) => before[field] !== after[field]);
}

/** "Yoga, Wed 3 Mar, 18:00 is now at 19:00 with Tomas Novak" */
export function changeText(context: StudioContext, change: SessionChange): string {
  const { before, after } = change;
  if (!concernsClients(change)) {
    return `${sessionText(context, before)} now has ${countText(after.capacity, "place")}`;
  }
  const zone = context.studio.timeZone;
  const when =
    after.date === before.date ? `at ${timeOf(after.start, zone)}` : `on ${momentText(after.start, zone)}`;
  const parts = [
    after.serviceId !== before.serviceId && after.serviceName,
    after.durationMin !== before.durationMin && `${durationText(after.durationMin)} long`,
    after.start !== before.start && when,
    after.trainerId !== before.trainerId && `with ${after.trainerName}`,
  ];
  return `${sessionText(context, before)} is now ${parts.filter(Boolean).join(", ")}`;
}

/** Nobody is told about a correction to the past. */
export function changeNews(context: StudioContext, changes: SessionChange[], places: Place[]): PlaceNews[] {
  const placesIn = groupBy(places, ({ sessionId }) => sessionId);
  return changes.filter(concernsClients).flatMap((change) => {
    const { before, after } = change;
    if (hasEnded(before, context.now) && hasEnded(after, context.now)) return [];
    const text = changeText(context, change);
    const until = after.date > before.date ? after.date : before.date;
    return placesIn.get(after.id)?.map((place) => ({ text, until, ...place })) ?? [];
  });
}
