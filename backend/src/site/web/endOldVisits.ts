import { addMinutes } from "@studiolo/contract/time";
import { and, eq, lt } from "drizzle-orm";
import { signIns } from "../../db/tables/signIn";
import { defineJob } from "../../platform/jobs";
import { cookieLifetimeMin } from "./siteCookie";

/** A copied cookie must not outlast the one in the browser. */
export const endOldVisits = defineJob({
  name: "endOldVisits",
  every: "41 3 * * *",
  async run({ db, clock }) {
    const isExpired = lt(signIns.createdAt, addMinutes(clock.now(), -cookieLifetimeMin));
    await db.delete(signIns).where(and(eq(signIns.kind, "site"), isExpired));
  },
});
