import { Refusal } from "@studiolo/contract/Refusal";
import type { Decision, FollowUp } from "@studiolo/contract/requests/routes";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { fieldsOf } from "@studiolo/contract/schedule/changedFields";
import { toInstant, type Instant } from "@studiolo/contract/time";
import { addTimeOff } from "../availability/addTimeOff";
import type { StudioTx } from "../db/studioTransaction";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { createSessions } from "../schedule/createSessions";
import type { Edit } from "../schedule/planEdit";
import { updateSessions } from "../schedule/updateSessions";
import { findSession } from "../sessions/findSession";

async function checkIsStillTheirs(tx: StudioTx, manager: StaffActor, edit: Edit): Promise<void> {
  const session = await findSession(tx, manager, edit.sessionId);
  if (session.trainerId !== edit.askedBy) throw new Refusal("request_session_reassigned");
}

async function updateOwnSessions(tx: StudioTx, manager: StaffActor, edit: Edit): Promise<Partial<FollowUp>> {
  const [, { callList }] = await together(
    checkIsStillTheirs(tx, manager, edit),
    updateSessions(tx, manager, edit),
  );
  return { peopleToCall: callList.length };
}

function newStartOf({ wish, before }: ChangeRequest, zone: string): Instant | undefined {
  if (wish.kind === "create") return toInstant(wish.draft.date, wish.draft.time, zone);
  if (wish.kind !== "edit" || !before) return undefined;
  const { date, time } = { ...fieldsOf(before, zone), ...wish.changes };
  const start = toInstant(date, time, zone);
  return start === before.start ? undefined : start;
}

/** A start that was already past when it was asked for is meant so. */
function checkStartHasNotPassed(tx: StudioTx, request: ChangeRequest): void {
  const start = newStartOf(request, tx.studio.timeZone);
  if (start && request.createdAt < start && start <= tx.now) throw new Refusal("request_start_passed");
}

/** Does what was asked, as the manager. The trainer's note is for the managers, and never reaches clients. */
export async function grantWish(
  tx: StudioTx,
  manager: StaffActor,
  request: ChangeRequest,
  { skipClashes }: Decision,
): Promise<Partial<FollowUp>> {
  checkStartHasNotPassed(tx, request);
  const { wish, note, trainerId: askedBy } = request;
  const terms = { askedBy, ...(skipClashes && { skipClashes }) };
  switch (wish.kind) {
    case "create":
      await createSessions(tx, manager, { ...wish.draft, ...terms });
      return {};
    case "edit":
      return updateOwnSessions(tx, manager, { ...wish, ...wish.changes, ...terms });
    case "cancel":
      return updateOwnSessions(tx, manager, { ...wish, status: "cancelled", ...terms });
    case "time_off": {
      const { sessionsToCover } = await addTimeOff(tx, manager, { ...wish.timeOff, note, staffId: askedBy });
      return { sessionsToCover };
    }
  }
}
