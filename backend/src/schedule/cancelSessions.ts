import { groupBy } from "@studiolo/contract/groupBy";
import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import type { ChangeEffect } from "@studiolo/contract/schedule/shapes";
import { sql } from "drizzle-orm";
import { emptySessions } from "../bookings/emptySessions";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { sessions as sessionsTable } from "../db/tables/schedule";
import { together } from "../db/together";
import type { NoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { awaitedLater } from "../platform/awaitedLater";
import { sessionText } from "../sessions/findSession";
import { describeEffect } from "./describeEffect";
import { findPlaces, type Place, type PlaceNews } from "./findPlaces";
import { messageBody } from "./messageBody";
import { reportToStaff, type Cause } from "./reportToStaff";
import type { Selection, StoredSession } from "./storedSessions";
import { foreseeCalls, tellPeople, type Digest } from "./tellPeople";

interface CancelCause extends Cause {
  /** A closure words each person's message itself. */
  closureNotice?(digest: Digest): NoticeDraft;
}

/** Cancelled sessions, with the places that people had in them. */
export interface CalledOff {
  sessions: StoredSession[];
  places: Place[];
}

const markCancelled = namedStatement(sql`
  update ${sessionsTable}
  set status = 'cancelled', revision = revision + 1,
    called_off_at = ${arg("now")}, cancelled_by_closure = ${arg("byClosure")}
  where ${isOneOf(sessionsTable.id, arg("sessionIds"))}`);

// A closure has cancelled these already, and reopening must not bring back part of a series that has ended.
const keepFollowingCancelled = namedStatement(sql`
  update ${sessionsTable} as later set cancelled_by_closure = false
  from ${sessionsTable} as named
  where named.id = ${arg("sessionId")} and later.series_id = named.series_id and later.start >= named.start
    and later.cancelled_by_closure and later.trainer_id = coalesce(${arg("askedBy")}, later.trainer_id)`);

/** Soonest first. Nobody is told about a session that is over. */
export function cancellationNews(
  context: StudioContext,
  sessions: StoredSession[],
  places: Place[],
): PlaceNews[] {
  const placesIn = groupBy(places, ({ sessionId }) => sessionId);
  return sessions.flatMap((session) => {
    if (hasEnded(session, context.now)) return [];
    const text = sessionText(context, session);
    return placesIn.get(session.id)?.map((place) => ({ text, until: session.date, ...place })) ?? [];
  });
}

export async function previewCancellation(
  context: StudioContext,
  sessions: StoredSession[],
): Promise<ChangeEffect> {
  const places = await findPlaces(context, sessions);
  const callList = await foreseeCalls(context, cancellationNews(context, sessions, places));
  return describeEffect(sessions, places, callList);
}

/** Cancels the sessions and empties them. The caller finds the places first, and tells their people. */
export function callOffSessions(
  tx: StudioTx,
  actor: Actor | null,
  sessions: StoredSession[],
  { byClosure = false }: { byClosure?: boolean } = {},
): Promise<void> {
  tx.send(markCancelled({ sessionIds: sessions.map(({ id }) => id), byClosure, now: tx.now }));
  return emptySessions(tx, actor, sessions);
}

export async function tellOfCalledOff(
  tx: StudioTx,
  actor: Actor | null,
  { sessions, places }: CalledOff,
  cause: CancelCause,
): Promise<ChangeEffect> {
  const usualNotice = ({ list, count }: Digest): NoticeDraft => ({
    kind: "session_cancelled",
    title: `${count === 1 ? tx.words.Session : tx.words.Sessions} cancelled`,
    body: messageBody(list, "There is no charge.", cause.note),
  });
  const news = cancellationNews(tx, sessions, places);
  const telling = awaitedLater(tellPeople(tx, news, cause.closureNotice ?? usualNotice));
  reportToStaff(tx, actor, cause, {
    happened: cause.closureNotice ? "Cancelled as the studio is closed" : "Cancelled",
    sessions,
    describe: (session) => sessionText(tx, session),
  });
  return describeEffect(sessions, places, await telling);
}

/** Closes the waitlists, cancels the bookings free of charge and tells everyone, in a fixed number of queries. */
export async function cancelSessions(
  tx: StudioTx,
  actor: Actor | null,
  sessions: StoredSession[],
  cause: Cause & Partial<Selection> = {},
): Promise<ChangeEffect> {
  if (sessions.length === 0) return describeEffect([], [], []);
  const { scope, sessionId, askedBy } = cause;
  if (scope === "following") tx.send(keepFollowingCancelled({ sessionId, askedBy }));
  const [effect] = await together(
    findPlaces(tx, sessions).then((places) => tellOfCalledOff(tx, actor, { sessions, places }, cause)),
    callOffSessions(tx, actor, sessions),
  );
  return effect;
}
