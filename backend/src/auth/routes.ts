import { authRoutes } from "@studiolo/contract/auth/routes";
import type { Feature } from "../platform/feature";
import { handle } from "../platform/http/handlers";
import { getMe } from "./getMe";
import { sendEmailCode } from "./sendEmailCode";
import { startBotSignIn } from "./signInByBot";
import { signOut } from "./signOut";
import { updateMe } from "./updateMe";
import { verifyCode } from "./verifyCode";

export const authFeature: Feature = {
  handlers: [
    handle(authRoutes.sendCode, async ({ runtime, request: { ip = "" }, input: { email, botId } }) => {
      if (email) await sendEmailCode(runtime, email, ip);
      return botId ? startBotSignIn(runtime, botId, ip) : {};
    }),
    handle(authRoutes.verifyCode, ({ runtime, input }) => verifyCode(runtime, input)),
    handle(authRoutes.signOut, async ({ runtime, caller, input }) => {
      await signOut(runtime.db, caller, input.everywhere);
      return {};
    }),
    handle(authRoutes.getMe, ({ runtime, caller }) => getMe(runtime, caller)),
    handle(authRoutes.updateMe, ({ runtime, caller, input }) => updateMe(runtime, caller, input)),
  ],
};
