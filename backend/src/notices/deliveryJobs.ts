import { eq } from "drizzle-orm";
import { notices, pushTokens } from "../db/tables/notices";
import { studios } from "../db/tables/studios";
import { defineJob } from "../platform/jobs";
import { MailRejected } from "../platform/mail";

export const pushNotice = defineJob<{ noticeId: string }>({
  name: "pushNotice",
  async run({ db, push }, { noticeId }) {
    const [notice] = await db.select().from(notices).where(eq(notices.id, noticeId));
    if (!notice?.userId) return;
    const { userId, studioId, title, body, subject } = notice;
    const devices = await db.select().from(pushTokens).where(eq(pushTokens.userId, userId));
    await push?.send(
      userId,
      { noticeId, studioId, title, body, subject },
      devices.map((device) => device.token),
    );
  },
});

export const mailNotice = defineJob<{ noticeId: string }>({
  name: "mailNotice",
  async run({ db, mailer }, { noticeId }) {
    const [notice] = await db
      .select({ to: notices.mailTo, title: notices.title, body: notices.body, studioName: studios.name })
      .from(notices)
      .innerJoin(studios, eq(studios.id, notices.studioId))
      .where(eq(notices.id, noticeId));
    if (!notice?.to) return;
    try {
      await mailer.send({
        to: notice.to,
        subject: `${notice.studioName}: ${notice.title}`,
        text: notice.body,
      });
    } catch (error) {
      if (!(error instanceof MailRejected)) throw error;
    }
  },
});
