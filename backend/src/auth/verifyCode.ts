import type { Me } from "@studiolo/contract/auth/routes";
import type { Runtime } from "../platform/runtime";
import { getMe } from "./getMe";
import { issueToken, type TokenScope } from "./issueToken";
import { proveEmail } from "./proveEmail";
import { linkProvedChat, proveChat } from "./signInByBot";

interface SignedIn {
  token: string;
  user: Me;
}

async function admit(runtime: Runtime, userId: string, scope: TokenScope): Promise<SignedIn> {
  const onlyStudioId = scope.kind === "bot" ? scope.studioId : null;
  const [token, user] = await Promise.all([
    issueToken(runtime, userId, scope),
    getMe(runtime, { userId, onlyStudioId }),
  ]);
  return { token, user };
}

/** A manager can forge whatever passes through their bot, so its code opens only the client role in that studio. */
export async function verifyCode(
  runtime: Runtime,
  { code, email, secret = "" }: { code: string; email?: string; secret?: string },
): Promise<SignedIn> {
  if (email === undefined) {
    const { userId, ...bot } = await proveChat(runtime, secret, code);
    return admit(runtime, userId, { kind: "bot", ...bot });
  }
  const { id: userId } = await proveEmail(runtime, email, code);
  if (secret) await linkProvedChat(runtime, secret, userId);
  return admit(runtime, userId, { kind: "email" });
}
