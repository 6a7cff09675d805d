import type { UpdatedSessions } from "@studiolo/contract/schedule/routes";
import type { StudioTx } from "../db/studioTransaction";
import type { StaffActor } from "../platform/actor";
import { cancelSessions } from "./cancelSessions";
import { changeSessions } from "./changeSessions";
import { planEdit, type Edit } from "./planEdit";
import { repriceAppointments } from "./repriceAppointments";
import { readAgain, selectSessions } from "./storedSessions";

/** Edits or cancels one session, or it and those following. */
export async function updateSessions(tx: StudioTx, actor: StaffActor, edit: Edit): Promise<UpdatedSessions> {
  if (edit.status === "cancelled") {
    const { reached } = await selectSessions(tx, edit);
    const { callList } = await cancelSessions(tx, actor, reached, edit);
    return { items: await readAgain(tx, reached), callList };
  }
  const changes = await planEdit(tx, edit);
  const callList = await changeSessions(tx, actor, changes, edit);
  await repriceAppointments(tx, actor, changes);
  return {
    items: await readAgain(
      tx,
      changes.map(({ after }) => after),
    ),
    callList,
  };
}
