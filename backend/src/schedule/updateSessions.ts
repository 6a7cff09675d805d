import { type Session, type UpdatedSessions } from "@studiolo/contract/schedule/routes";
import type { StudioTx } from "../db/studioTransaction";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { cancelSessions } from "./cancelSessions";
import { changeSessions } from "./changeSessions";
import { findPlaces } from "./findPlaces";
import { planEdit, type Edit } from "./planEdit";
import { repriceAppointments } from "./repriceAppointments";
import { readAgain, selectSessions, type StoredSession } from "./storedSessions";

function asAnswer(changed: StoredSession[]): Session[] {
  return changed
    .map(
      ({ serviceName: _service, trainerName: _trainer, cleanupMin: _cleanup, movedFrom: _day, ...session }) =>
        session,
    )
    .sort((one, other) => one.start.localeCompare(other.start));
}

/** Edits or cancels one session, or it and those following. */
export async function updateSessions(tx: StudioTx, actor: StaffActor, edit: Edit): Promise<UpdatedSessions> {
  const selected = await selectSessions(tx, edit);
  const { reached } = selected;
  if (edit.status === "cancelled") {
    const { callList } = await cancelSessions(tx, actor, reached, edit);
    const emptied = reached.map((one): StoredSession => ({
      ...one,
      status: "cancelled",
      freePlaces: one.capacity,
    }));
    return { items: asAnswer(emptied), callList };
  }
  const [places, changes] = await together(findPlaces(tx, reached), planEdit(tx, selected, edit));
  const callList = await changeSessions(tx, actor, { changes, places }, edit);
  await repriceAppointments(tx, actor, changes);
  const changed = changes.map(({ after }) => after);
  return { items: edit.capacity === undefined ? asAnswer(changed) : await readAgain(tx, changed), callList };
}
