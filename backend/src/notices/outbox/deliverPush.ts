import { eq } from "drizzle-orm";
import { arg, prepared } from "../../db/prepared";
import { pushTokens } from "../../db/tables/notices";
import { deliveryJob } from "./deliveryJob";

const devicesOf = prepared((db) =>
  db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(eq(pushTokens.userId, arg("userId"))),
);

export const deliverPush = deliveryJob("push", async ({ db, push }, { address: userId, notice }) => {
  // Read only now, as a device may have changed hands since the notice was written.
  const tokens = (await devicesOf(db).execute({ userId })).map(({ token }) => token);
  if (!push || !notice || tokens.length === 0) return "refused";
  const { kind, hasAccount, ...payload } = notice;
  await push.send(userId, payload, tokens);
  return "sent";
});
