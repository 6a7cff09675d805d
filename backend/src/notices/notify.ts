import { noticeKinds, type NoticeKind, type NoticeSubject } from "@studiolo/contract/notices/kinds";
import type { StaffRole } from "@studiolo/contract/route";
import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { newId } from "../db/columns";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { staff } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { noticeWriter } from "./noticeWriter";
import { cardsInReach, cardsToCall, fillCallList, type PersonToCall } from "./peopleToCall";

export interface NoticeDraft {
  kind: NoticeKind;
  title: string;
  body: string;
  subject?: NoticeSubject;
}

export interface ClientNoticeDraft extends NoticeDraft {
  clientId: string;
  /** For a periodic job, which looks for it before it tells the same thing again. */
  onceKey?: string;
}

export interface StaffNoticeDraft extends NoticeDraft {
  /** The member of staff concerned. */
  staffId?: string;
  bookingId?: string;
}

const toClients = sql`reach as (${cardsInReach}), addressed as (
  select draft.*, ${newId} as id, reach.user_id, null::uuid as staff_id, false as needs_manager,
    case when "byMail" then reach.email end as mail_to
  from draft join reach on reach.id = draft."clientId"
  where reach.user_id is not null or ("byMail" and reach.email is not null)
)`;

const writeToClients = noticeWriter(toClients);
const writeToHolders = noticeWriter(sql`addressed as (
  select draft.*, ${newId} as id, user_id, null::uuid as staff_id, false as needs_manager, null as mail_to
  from draft, lateral (
    select user_id from ${clients} where id = "clientId" and studio_id = ${arg("studioId")} limit 1
  ) as card
  where user_id is not null
)`);
const writeOrListForCall = noticeWriter(sql`${toClients}, ${fillCallList}`, cardsToCall);

const writeToStaff = noticeWriter(sql`addressed as (
  select draft.*, ${newId} as id, seat.user_id, seat.id as staff_id,
    seat.id is distinct from "staffId" as needs_manager,
    case when "byMail" then (select email from ${users} where id = seat.user_id) end as mail_to
  from draft join ${staff} as seat on seat.id = "staffId" or seat.role = ${arg("role")}
  where seat.studio_id = ${arg("studioId")} and seat.removed_at is null and seat.user_id is not null
    and seat.user_id is distinct from ${arg("actorId")}::uuid and seat.role is distinct from ${arg("exceptRole")}
)`);

function asJson(drafts: NoticeDraft[]): string {
  return JSON.stringify(
    drafts.map((draft, position) => ({ position, ...draft, ...noticeKinds[draft.kind] })),
  );
}

/** Tells each card's holder, or mails a card that has none. */
export function notifyClients(tx: StudioTx, drafts: ClientNoticeDraft[]): void {
  const write = drafts.some(({ kind }) => noticeKinds[kind].byMail) ? writeToClients : writeToHolders;
  if (drafts.length > 0) void write(tx, { drafts: asJson(drafts) });
}

/** As `notifyClients`. Those who cannot be reached are returned, and stay on the call list `until` that day. */
export async function notifyAndListUnreached(
  tx: StudioTx,
  drafts: (ClientNoticeDraft & { until: Day })[],
): Promise<PersonToCall[]> {
  if (drafts.length === 0) return [];
  return (await writeOrListForCall(tx, { drafts: asJson(drafts) })).toCall;
}

/** Tells the managers and the trainer concerned, but never the person who acted. */
export function notifyStaff(tx: StudioTx, actor: Actor | null, draft: StaffNoticeDraft): void {
  const actorId = actor?.userId ?? null;
  void writeToStaff(tx, { role: "manager", exceptRole: null, actorId, drafts: asJson([draft]) });
}

/** Tells single members of staff, but never the person who acted. */
export function notifyStaffMembers(
  tx: StudioTx,
  actor: Actor | null,
  drafts: (StaffNoticeDraft & { staffId: string })[],
  { exceptRole = null }: { exceptRole?: StaffRole | null } = {},
): void {
  if (drafts.every(({ staffId }) => staffId === actor?.staffId)) return;
  void writeToStaff(tx, { role: null, exceptRole, actorId: actor?.userId ?? null, drafts: asJson(drafts) });
}
