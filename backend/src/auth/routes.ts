import { authRoutes } from "@studiolo/contract/auth/routes";
import type { Feature } from "../platform/feature";
import { handle } from "../platform/http/handlers";
import { getMe } from "./getMe";
import { issueToken } from "./issueToken";
import { proveEmail } from "./proveEmail";
import { sendEmailCode } from "./sendEmailCode";
import { signOut } from "./signOut";
import { updateMe } from "./updateMe";

export const authFeature: Feature = {
  handlers: [
    handle(authRoutes.sendCode, async ({ runtime, request, input }) => {
      await sendEmailCode(runtime, input.email, request.ip ?? "");
      return {};
    }),
    handle(authRoutes.verifyCode, async ({ runtime, input }) => {
      const { id: userId } = await proveEmail(runtime, input.email, input.code);
      const token = await issueToken(runtime, userId, { kind: "email" });
      return { token, user: await getMe(runtime, { userId, onlyStudioId: null }) };
    }),
    handle(authRoutes.signOut, async ({ runtime, caller, input }) => {
      await signOut(runtime.db, caller, input.everywhere);
      return {};
    }),
    handle(authRoutes.getMe, ({ runtime, caller }) => getMe(runtime, caller)),
    handle(authRoutes.updateMe, ({ runtime, caller, input }) => updateMe(runtime, caller, input)),
  ],
};
