import { newAppointment } from "@studiolo/contract/appointments/routes";
import { timesOn } from "@studiolo/contract/appointments/timesOn";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { toInstant, type Instant } from "@studiolo/contract/time";
import { id } from "@studiolo/contract/values";
import type { Request } from "express";
import { z } from "zod";
import { listSlots } from "../../appointments/listSlots";
import { findSession } from "../../sessions/findSession";
import { offeredServices, pageQuery, presentTeam } from "../offer/offerSql";
import type { Link } from "../parts/LinkChips";
import { withQuery } from "../web/addresses";
import type { Site } from "../web/enterSite";
import { readAddress } from "../web/forms";

export interface Visit {
  serviceName: string;
  start: Instant;
  durationMin: number;
  /** Absent where anyone will do. */
  trainerName?: string;
}

/** The session or appointment time that a booking page is about. */
export interface Wish extends Visit {
  price: number;
  /** The booking page's own address. */
  path: string;
  otherTimes: Link;
  /** Absent for an appointment, which has no waitlist. */
  session?: { freePlaces: number };
  /** Why it cannot be had any more. */
  obstacle?: string;
}

const sessionAddress = z.object({ sessionId: id });
const { serviceId, trainerId, date, time } = newAppointment.shape;
const appointmentAddress = z.object({ serviceId, trainerId, date, time });

export type Wanted = z.infer<typeof sessionAddress | typeof appointmentAddress>;

const loadNames = pageQuery({ services: offeredServices, team: presentTeam });

async function sessionWish(site: Site, { sessionId }: z.infer<typeof sessionAddress>): Promise<Wish> {
  const [session, { team }] = await Promise.all([findSession(site, null, sessionId), loadNames(site)]);
  const isCancelled = session.status === "cancelled";
  const isOver = isCancelled || session.start <= site.now;
  const refusal = isOver ? new Refusal(isCancelled ? "session_cancelled" : "session_started") : undefined;
  return {
    ...session,
    session,
    trainerName: team.find((person) => person.id === session.trainerId)?.name,
    path: `${site.home}/book/${sessionId}`,
    otherTimes: { label: "Timetable", href: withQuery(`${site.home}/book`, { date: session.date }) },
    obstacle: refusal?.toBody(site.words).message,
  };
}

async function appointmentWish(site: Site, wanted: z.infer<typeof appointmentAddress>): Promise<Wish> {
  const [{ items: slots }, { services, team }] = await Promise.all([
    listSlots(site, null, { ...wanted, from: wanted.date, to: wanted.date }),
    loadNames(site),
  ]);
  const service = found(
    services.find((one) => one.id === wanted.serviceId),
    "service",
  );
  const isFree = timesOn(slots, wanted.date).includes(wanted.time);
  return {
    serviceName: service.name,
    start: toInstant(wanted.date, wanted.time, site.studio.timeZone),
    durationMin: service.durationMin,
    price: service.price,
    trainerName: team.find((person) => person.id === wanted.trainerId)?.name,
    path: withQuery(`${site.home}/book/appointment`, wanted),
    otherTimes: {
      label: "Free times",
      href: withQuery(`${site.home}/times`, { ...wanted, time: undefined }),
    },
    obstacle: isFree ? undefined : "This time is no longer free.",
  };
}

/** What a booking page's address names. */
export function readWanted(request: Request): Wanted {
  return readAddress(request.params.sessionId ? sessionAddress : appointmentAddress, request);
}

export function readWish(site: Site, wanted: Wanted): Promise<Wish> {
  return "sessionId" in wanted ? sessionWish(site, wanted) : appointmentWish(site, wanted);
}
