import { signIns } from "../db/tables/signIn";
import type { Runtime } from "../platform/runtime";
import { digest, randomSecret } from "../platform/secrets";

export type TokenScope = { kind: "email" | "site" } | { kind: "bot"; studioId: string; botId?: string };

export async function issueToken({ db, clock }: Runtime, userId: string, scope: TokenScope): Promise<string> {
  const token = randomSecret();
  await db.insert(signIns).values({ ...scope, userId, tokenHash: digest(token), createdAt: clock.now() });
  return token;
}
