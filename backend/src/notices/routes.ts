import { noticesRoutes } from "@studiolo/contract/notices/routes";
import { and, desc, eq } from "drizzle-orm";
import { notices, pushTokens } from "../db/tables/notices";
import type { Feature } from "../platform/feature";
import { handle } from "../platform/http/handlers";
import { mailNotice, pushNotice } from "./deliveryJobs";

export const noticesFeature: Feature = {
  jobs: [pushNotice, mailNotice],
  handlers: [
    handle(noticesRoutes.listNotices, async ({ runtime, caller }) => {
      const { id, studioId, kind, title, body, subject, at } = notices;
      const items = await runtime.db
        .select({ id, studioId, kind, title, body, subject, at })
        .from(notices)
        .where(
          and(
            eq(notices.userId, caller.userId),
            caller.onlyStudioId ? eq(studioId, caller.onlyStudioId) : undefined,
          ),
        )
        .orderBy(desc(notices.seq))
        .limit(50);
      return { items };
    }),
    handle(
      noticesRoutes.savePushToken,
      async ({ runtime, caller: { userId, signInId }, input: { token } }) => {
        await runtime.db
          .insert(pushTokens)
          .values({ token, userId, signInId })
          .onConflictDoUpdate({ target: pushTokens.token, set: { userId, signInId } });
        return {};
      },
    ),
  ],
};
