import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { signIns } from "../db/tables/signIn";
import type { Runtime } from "../platform/runtime";
import { digest, randomSecret } from "../platform/secrets";

export type TokenScope = { kind: "email" | "site" } | { kind: "bot"; studioId: string; botId?: string };

const insertSignIn = preparedSql(sql`
  insert into ${signIns} (token_hash, user_id, kind, studio_id, bot_id, created_at)
  values (${arg("tokenHash")}, ${arg("userId")}, ${arg("kind")}, ${arg("studioId")}, ${arg("botId")}, ${arg("now")})`);

export async function issueToken({ db, clock }: Runtime, userId: string, scope: TokenScope): Promise<string> {
  const token = randomSecret();
  const signIn = { tokenHash: digest(token), userId, studioId: null, botId: null, now: clock.now() };
  await insertSignIn(db, { ...signIn, ...scope });
  return token;
}
