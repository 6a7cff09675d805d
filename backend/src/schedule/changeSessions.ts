import { sql } from "drizzle-orm";
import { promoteWaitlist } from "../bookings/promoteWaitlist";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { together } from "../db/together";
import { dropEarlyWaivers } from "../money/dropEarlyWaivers";
import type { PersonToCall } from "../notices/peopleToCall";
import { returnLapsedVisits } from "../passes/returnLapsedVisits";
import type { Actor } from "../platform/actor";
import { awaitedLater } from "../platform/awaitedLater";
import { sessionText } from "../sessions/findSession";
import { changeNews, changeText, concernsClients, type SessionChange } from "./changeNews";
import type { Place } from "./findPlaces";
import { messageBody } from "./messageBody";
import { reportToStaff, tellTrainers, type Cause } from "./reportToStaff";
import type { StoredSession } from "./storedSessions";
import { tellPeople } from "./tellPeople";

// One statement, as the rule against overlaps is checked when it ends: a shifted series passes through itself.
const saveSessions = namedStatement(sql`
  update ${sessions}
  set service_id = "serviceId", trainer_id = "trainerId", date = saved.date, moved_from = "movedFrom",
    start = saved.start, ends_at = saved.start + make_interval(mins => "durationMin"),
    duration_min = "durationMin", capacity = saved.capacity, revision = revision + "isRevised"::int
  from json_to_recordset(${arg("saved")}) as saved(
    id uuid, "serviceId" uuid, "trainerId" uuid, date date, "movedFrom" date, start timestamptz,
    "durationMin" int, capacity int, "isRevised" boolean
  )
  where ${sessions.id} = saved.id`);

const clearFlags = namedStatement(sql`
  update ${bookings} set cannot_come_at = null
  where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and ${isActiveBooking} and cannot_come_at is not null`);

interface CheckedChanges {
  changes: SessionChange[];
  /** Of these sessions, and perhaps of others. */
  places: Place[];
}

function tellClients(
  tx: StudioTx,
  { changes, places }: CheckedChanges,
  { note }: Cause,
): Promise<PersonToCall[]> {
  const concerned = new Set(changes.filter(concernsClients).map(({ after }) => after.id));
  for (const { bookingId, sessionId, clientId } of places.filter((place) => concerned.has(place.sessionId))) {
    const holder = { clientIds: [clientId] };
    if (bookingId) tx.emit({ type: "booking.changed", bookingId, sessionId }, holder);
    else tx.emit({ type: "studio.changed", topics: ["bookings"] }, holder);
  }
  return tellPeople(tx, changeNews(tx, changes, places), ({ list, count }) => ({
    kind: "session_changed",
    title: `${count === 1 ? tx.words.Session : tx.words.Sessions} changed`,
    body: messageBody(list, note),
  }));
}

/** After a handover, each trainer hears only of their own side of it. */
function tellStaff(tx: StudioTx, actor: Actor, changes: SessionChange[], cause: Cause): void {
  const isHandover = ({ before, after }: SessionChange): boolean => before.trainerId !== after.trainerId;
  const handovers = changes.filter(isHandover);
  const describe = (session: StoredSession): string => sessionText(tx, session);
  reportToStaff(tx, actor, cause, {
    happened: "Changed",
    sessions: changes.filter((change) => !isHandover(change)).map((change) => ({ ...change.after, change })),
    describe: ({ change }) => changeText(tx, change),
  });
  reportToStaff(tx, actor, cause, {
    happened: `Given to another ${tx.words.trainer}`,
    sessions: handovers.map(({ before }) => before),
    describe,
  });
  tellTrainers(tx, actor, cause, {
    happened: "Now yours",
    sessions: handovers.map(({ after }) => after),
    describe,
  });
}

/** "I can't come" was said of the old time. */
function forgetCannotCome(tx: StudioTx, changes: SessionChange[]): void {
  const moved = changes.filter(({ before, after }) => before.start !== after.start);
  if (moved.length > 0) tx.send(clearFlags({ sessionIds: moved.map(({ after }) => after.id) }));
}

/** What was refunded after the old start is payable again for a session that is still to come. */
function reopenBills(tx: StudioTx, changes: SessionChange[]): void {
  const sessionIds = changes
    .filter(({ before, after }) => before.start <= tx.now && before.start < after.start)
    .map(({ after }) => after.id);
  dropEarlyWaivers(tx, sessionIds);
}

async function judgePassesAgain(tx: StudioTx, changes: SessionChange[]): Promise<void> {
  const sessionIds = changes
    .filter(({ before, after }) => before.date !== after.date || before.serviceId !== after.serviceId)
    .map(({ after }) => after.id);
  if (sessionIds.length > 0) await returnLapsedVisits(tx, { sessionIds });
}

/** Saves changes that have been checked, tells everyone and offers new places. Returns the call list. */
export async function changeSessions(
  tx: StudioTx,
  actor: Actor,
  { changes: checked, places }: CheckedChanges,
  cause: Cause = {},
): Promise<PersonToCall[]> {
  const changes = checked.filter(
    (change) => concernsClients(change) || change.after.capacity !== change.before.capacity,
  );
  if (changes.length === 0) return [];
  // A session that stays where it is can still get another day in its series.
  const saved = checked.map((change) => ({ isRevised: concernsClients(change), ...change.after }));
  // Its answer is the one to wait for, so it goes first.
  const telling = awaitedLater(tellClients(tx, { changes, places }, cause));
  tx.send(saveSessions({ saved: JSON.stringify(saved) }));
  forgetCannotCome(tx, changes);
  reopenBills(tx, changes);
  tellStaff(tx, actor, changes, cause);

  const enlargedIds = changes
    .filter(({ before, after }) => after.capacity > before.capacity)
    .map(({ after }) => after.id);
  const [callList] = await together(telling, judgePassesAgain(tx, changes), promoteWaitlist(tx, enlargedIds));
  return callList;
}
