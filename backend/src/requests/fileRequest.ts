import type { Requested, Wish } from "@studiolo/contract/requests/shapes";
import { wishText } from "@studiolo/contract/requests/wishText";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { changeRequests } from "../db/tables/requests";
import { notifyStaff } from "../notices/notify";
import type { StaffActor } from "../platform/actor";
import { messageBody } from "../schedule/messageBody";
import { findRequest, sessionOfWish } from "./listRequests";

const insertRequest = preparedSql<{ id: string }>(sql`
  insert into ${changeRequests} (studio_id, trainer_id, wish, before, note, created_at)
  values (
    ${arg("studioId")}, ${arg("trainerId")}, ${arg("wish")},
    ${sessionOfWish(sql`${arg("wish")}::jsonb`, sql`${arg("trainerId")}::uuid`)}, ${arg("note")}, ${arg("now")}
  )
  returning id`);

/** Stores a wish that has been checked, and tells the managers. */
export async function fileRequest(
  tx: StudioTx,
  trainer: StaffActor,
  wish: Wish,
  note: string = "",
): Promise<Requested> {
  const values = {
    studioId: tx.studio.id,
    trainerId: trainer.staffId,
    wish: JSON.stringify(wish),
    note,
    now: tx.now,
  };
  const { id } = only(await insertRequest(tx.db, values));
  const request = await findRequest(tx, trainer, id);
  notifyStaff(tx, trainer, {
    kind: "new_request",
    title: `Request from ${request.trainerName}`,
    body: messageBody(wishText(request, tx.words, tx.studio.timeZone), note),
    subject: { type: "request", id },
  });
  return { request };
}
