import { noticeKinds, type NoticeKind, type NoticeSubject } from "@studiolo/contract/notices/kinds";
import { and, eq, isNotNull, isNull, or } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { notices } from "../db/tables/notices";
import { staff } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { mailNotice, pushNotice } from "./deliveryJobs";

export interface NoticeDraft {
  kind: NoticeKind;
  title: string;
  body: string;
  subject?: NoticeSubject;
}

/** Someone whom a notice cannot reach, for the studio's call list. */
export interface PersonToCall {
  id: string;
  name: string;
  phone: string | null;
}

type AddressedNotice = NoticeDraft & { userId: string | null; mailTo?: string | null };

async function storeNotices(tx: StudioTx, addressed: AddressedNotice[]): Promise<void> {
  if (addressed.length === 0) return;
  const stored = await tx.db
    .insert(notices)
    .values(addressed.map((notice) => ({ ...notice, studioId: tx.studio.id, at: tx.now })))
    .returning({ noticeId: notices.id, userId: notices.userId, mailTo: notices.mailTo });
  for (const { noticeId, userId } of stored) {
    if (userId) tx.emit({ type: "notice.new", noticeId }, { userIds: [userId] });
  }
  await pushNotice.enqueue(
    tx.db,
    stored.filter(({ userId }) => userId && tx.runtime.push).map(({ noticeId }) => ({ noticeId })),
  );
  await mailNotice.enqueue(
    tx.db,
    stored.filter(({ mailTo }) => mailTo).map(({ noticeId }) => ({ noticeId })),
  );
}

/** Tells each card's holder, or mails a card that has none. Returns those who cannot be reached. */
export async function notifyClients(
  tx: StudioTx,
  drafts: (NoticeDraft & { clientId: string })[],
): Promise<PersonToCall[]> {
  if (drafts.length === 0) return [];
  const rows = await tx.db
    .select({ card: clients, accountEmail: users.email })
    .from(clients)
    .leftJoin(users, eq(users.id, clients.userId))
    .where(
      isOneOf(
        clients.id,
        drafts.map((draft) => draft.clientId),
      ),
    );
  const byCard = new Map(rows.map((row) => [row.card.id, row]));

  const addressed = drafts.map(({ clientId, ...draft }): AddressedNotice => {
    const { card, accountEmail } = byCard.get(clientId) ?? {};
    const mailTo = noticeKinds[draft.kind].byMail ? (accountEmail ?? card?.email) : null;
    return { ...draft, userId: card?.userId ?? null, mailTo };
  });
  await storeNotices(
    tx,
    addressed.filter(({ userId, mailTo }) => userId ?? mailTo),
  );
  return rows
    .filter(({ card }) => !card.userId && !card.email)
    .map(({ card: { id, name, phone } }) => ({ id, name, phone }));
}

const managersAndTrainer = prepared((db) =>
  db
    .select({ userId: staff.userId })
    .from(staff)
    .where(
      and(
        eq(staff.studioId, arg("studioId")),
        isNull(staff.removedAt),
        isNotNull(staff.userId),
        or(eq(staff.role, "manager"), eq(staff.id, arg("trainerId"))),
      ),
    ),
);

/** Tells the managers and the trainer concerned, but never the person who acted. */
export async function notifyStaff(
  tx: StudioTx,
  actor: Actor | null,
  { trainerId, ...draft }: NoticeDraft & { trainerId?: string },
): Promise<void> {
  const people = await managersAndTrainer(tx.db).execute({
    studioId: tx.studio.id,
    trainerId: trainerId ?? null,
  });
  await storeNotices(
    tx,
    people.filter(({ userId }) => userId !== actor?.userId).map(({ userId }) => ({ ...draft, userId })),
  );
}
