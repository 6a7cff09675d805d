import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import { limits } from "@studiolo/contract/limits";
import { toInstant } from "@studiolo/contract/time";
import { listMyBookings } from "../../bookings/myBookings";
import { isSameName } from "../../cards/ownCard";
import { listFamily } from "../../families/listFamily";
import type { ClientActor } from "../../platform/actor";
import type { Site } from "../web/enterSite";
import type { Wanted } from "./readWish";

function isWanted({ session }: MyBooking, wanted: Wanted, zone: string): boolean {
  if ("sessionId" in wanted) return session.id === wanted.sessionId;
  const { serviceId, trainerId = session.trainerId, date, time } = wanted;
  const isSameTime = session.start === toInstant(date, time, zone);
  return isSameTime && session.serviceId === serviceId && session.trainerId === trainerId;
}

/** The active booking that the chosen card already has for this wish. */
export async function findGrantedBooking(
  site: Site,
  visitor: ClientActor,
  wanted: Wanted,
  { who, childName = "" }: { who: string; childName?: string },
): Promise<MyBooking | undefined> {
  const { runtime, studio } = site;
  const holder = { userId: visitor.userId, onlyStudioId: studio.id };
  const [family, upcoming] = await Promise.all([
    listFamily(site, visitor),
    listMyBookings(runtime, holder, { when: "upcoming", limit: limits.pageRows }),
  ]);
  const card = family.items.find(({ id, name, isOwn }) => {
    if (who === "child") return isSameName(name, childName);
    return who === "me" ? isOwn : who === id;
  });
  return upcoming.items.find((one) => one.clientId === card?.id && isWanted(one, wanted, studio.timeZone));
}
