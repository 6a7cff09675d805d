import { Refusal } from "@studiolo/contract/Refusal";
import type { Decision, FollowUp } from "@studiolo/contract/requests/routes";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { wishText } from "@studiolo/contract/requests/wishText";
import { and, eq, sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import { studioTransaction, type StudioTx } from "../db/studioTransaction";
import { changeRequests, isPendingRequest } from "../db/tables/requests";
import { notifyStaffMembers } from "../notices/notify";
import type { StaffActor } from "../platform/actor";
import type { Runtime } from "../platform/runtime";
import { messageBody } from "../schedule/messageBody";
import { grantWish } from "./grantWish";
import { findRequest } from "./listRequests";

const saveOutcome = namedStatement(sql`
  update ${changeRequests}
  set status = ${arg("status")}, reply = ${arg("reply")}, before = ${arg("before")}, problem = ${arg("problem")},
    decided_at = ${arg("decidedAt")}
  where id = ${arg("requestId")}`);

export async function decideRequest(
  tx: StudioTx,
  actor: StaffActor,
  { requestId, ...decision }: Decision & { requestId: string },
): Promise<ChangeRequest & FollowUp> {
  const { status, reply = "" } = decision;
  const request = await findRequest(tx, actor, requestId);
  const mayDecide = status === "withdrawn" ? actor.staffId === request.trainerId : actor.role === "manager";
  if (!mayDecide) throw new Refusal("forbidden");
  if (request.status !== "pending") throw new Refusal("request_already_decided", { status: request.status });

  const followUp = status === "approved" ? await grantWish(tx, actor, request, decision) : {};
  const outcome = { status, reply, before: request.before, problem: null, decidedAt: tx.now };
  tx.send(saveOutcome({ ...outcome, requestId }));
  notifyStaffMembers(tx, actor, [
    {
      staffId: request.trainerId,
      kind: "request_decided",
      title: `Request ${status}`,
      body: messageBody(wishText(request, tx.words, tx.studio.timeZone), reply),
      subject: { type: "request", id: requestId },
    },
  ]);
  return { ...request, ...outcome, sessionsToCover: 0, peopleToCall: 0, ...followUp };
}

/** A refused approval is rolled back whole, so its reason is stored by a write of its own. */
export function recordProblem(
  runtime: Runtime,
  { studioId, requestId }: { studioId: string; requestId: string },
  refusal: Refusal,
): Promise<void> {
  return studioTransaction(runtime, { studioId, topics: ["requests"] }, async ({ db, words }) => {
    await db
      .update(changeRequests)
      .set({ problem: refusal.toBody(words).message })
      .where(and(eq(changeRequests.id, requestId), eq(changeRequests.studioId, studioId), isPendingRequest));
  });
}
