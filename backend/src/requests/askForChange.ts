import type { NewTimeOff } from "@studiolo/contract/availability/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { Requested } from "@studiolo/contract/requests/shapes";
import { changedFields, fieldsOf } from "@studiolo/contract/schedule/changedFields";
import { newSession, type NewSession } from "@studiolo/contract/schedule/shapes";
import type { StudioTx } from "../db/studioTransaction";
import type { StaffActor } from "../platform/actor";
import { planEdit, type Edit } from "../schedule/planEdit";
import { planNewSessions } from "../schedule/planNewSessions";
import { selectSessions } from "../schedule/storedSessions";
import { fileRequest } from "./fileRequest";

function checkIsForThemselves(tx: StudioTx, trainer: StaffActor, trainerId: string = trainer.staffId): void {
  if (trainerId !== trainer.staffId) throw new Refusal("not_found", { what: tx.words.trainer });
}

export async function askForSessions(
  tx: StudioTx,
  trainer: StaffActor,
  input: NewSession,
): Promise<Requested> {
  checkIsForThemselves(tx, trainer, input.trainerId);
  await planNewSessions(tx, input);
  const { note, ...draft } = newSession.parse(input);
  return fileRequest(tx, trainer, { kind: "create", draft }, note);
}

export async function askForUpdate(tx: StudioTx, trainer: StaffActor, input: Edit): Promise<Requested> {
  const { sessionId, skipClashes, note } = input;
  const askedBy = trainer.staffId;
  const { named, reached } = await selectSessions(tx, { ...input, askedBy });
  const scope = named.seriesId ? input.scope : "one";
  if (input.status === "cancelled")
    return fileRequest(tx, trainer, { kind: "cancel", sessionId, scope }, note);

  checkIsForThemselves(tx, trainer, input.trainerId);
  const changes = changedFields(fieldsOf(named, tx.studio.timeZone), input);
  if (Object.keys(changes).length === 0) throw new Refusal("request_changes_nothing");
  await planEdit(tx, { named, reached }, { ...changes, sessionId, scope, skipClashes, askedBy });
  return fileRequest(tx, trainer, { kind: "edit", sessionId, scope, changes, skipClashes }, note);
}

export function askForTimeOff(
  tx: StudioTx,
  trainer: StaffActor,
  { from, to, fromTime, toTime, note }: NewTimeOff,
): Promise<Requested> {
  return fileRequest(tx, trainer, { kind: "time_off", timeOff: { from, to, fromTime, toTime } }, note);
}
