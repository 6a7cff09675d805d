import { Refusal } from "@studiolo/contract/Refusal";
import type { Decision, FollowUp } from "@studiolo/contract/requests/routes";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { changedFields, fieldsOf } from "@studiolo/contract/schedule/changedFields";
import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import type { Session } from "@studiolo/contract/schedule/shapes";
import { sql } from "drizzle-orm";
import { addTimeOff } from "../availability/addTimeOff";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { createSessions } from "../schedule/createSessions";
import type { Edit } from "../schedule/planEdit";
import { isMarked, storedSessionsWhere } from "../schedule/storedSessions";
import { updateSessions } from "../schedule/updateSessions";
import { findSession } from "../sessions/findSession";

const markedSession = storedSessionsWhere(sql`${sessions.id} = ${arg("sessionId")} and ${isMarked}`);

async function checkIsStillTheirs(tx: StudioTx, manager: StaffActor, edit: Edit): Promise<void> {
  const session = await findSession(tx, manager, edit.sessionId);
  if (session.trainerId !== edit.askedBy) throw new Refusal("request_session_reassigned");
}

function asksForNewStart({ wish, before }: ChangeRequest, zone: string): boolean {
  if (wish.kind !== "edit" || !before) return wish.kind === "create";
  const { date, time } = changedFields(fieldsOf(before, zone), wish.changes);
  return Boolean(date ?? time);
}

/**
 * Looks at the first session that came of the request, as a series need not begin on its date. A refusal rolls it back.
 * A start that was already past when it was asked for is meant so.
 */
function checkStartHasNotPassed(tx: StudioTx, request: ChangeRequest, granted: Session[]): void {
  const [start] = granted.map((session) => session.start).sort();
  const hasPassed = start && request.createdAt < start && start <= tx.now;
  if (hasPassed && asksForNewStart(request, tx.studio.timeZone)) throw new Refusal("request_start_passed");
}

async function updateOwnSessions(
  tx: StudioTx,
  manager: StaffActor,
  request: ChangeRequest,
  edit: Edit,
): Promise<Partial<FollowUp>> {
  const [, { items, callList }] = await together(
    checkIsStillTheirs(tx, manager, edit),
    updateSessions(tx, manager, edit),
  );
  checkStartHasNotPassed(tx, request, items);
  return { peopleToCall: callList.length };
}

/** A request that was made after the session's end is a correction. "Following" skips marked sessions by itself. */
async function checkWasNotTaught(tx: StudioTx, request: ChangeRequest): Promise<void> {
  const { wish, before, createdAt } = request;
  if (!("scope" in wish) || wish.scope !== "one" || !before || hasEnded(before, createdAt)) return;
  if (wish.kind === "edit" && !asksForNewStart(request, tx.studio.timeZone)) return;
  const [marked] = await markedSession(tx, wish);
  if (marked) throw new Refusal("request_session_marked");
}

/** Does what was asked, as the manager. The trainer's note is for the managers, and never reaches clients. */
export async function grantWish(
  tx: StudioTx,
  manager: StaffActor,
  request: ChangeRequest,
  { skipClashes }: Decision,
): Promise<Partial<FollowUp>> {
  await checkWasNotTaught(tx, request);
  const { wish, note, trainerId: askedBy } = request;
  const terms = { askedBy, ...(skipClashes && { skipClashes }) };
  switch (wish.kind) {
    case "create": {
      const { items } = await createSessions(tx, manager, { ...wish.draft, ...terms });
      checkStartHasNotPassed(tx, request, items);
      return {};
    }
    case "edit":
      return updateOwnSessions(tx, manager, request, { ...wish, ...wish.changes, ...terms });
    case "cancel":
      return updateOwnSessions(tx, manager, request, { ...wish, status: "cancelled", ...terms });
    case "time_off": {
      const { sessionsToCover } = await addTimeOff(tx, manager, { ...wish.timeOff, note, staffId: askedBy });
      return { sessionsToCover };
    }
  }
}
