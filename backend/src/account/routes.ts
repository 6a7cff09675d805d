import { accountRoutes } from "@studiolo/contract/account/routes";
import { spendCode } from "../auth/codes";
import { sendEmailCode } from "../auth/sendEmailCode";
import type { Feature } from "../platform/feature";
import { handle } from "../platform/http/handlers";

export const accountFeature: Feature = {
  handlers: [
    handle(accountRoutes.sendUnlockCode, async ({ runtime, caller, request }) => {
      await sendEmailCode(runtime, caller.email, request.ip ?? "");
      return {};
    }),
    handle(accountRoutes.checkUnlockCode, async ({ runtime, caller, input }) => {
      await spendCode(runtime, caller.email, input.code);
      return {};
    }),
  ],
};
