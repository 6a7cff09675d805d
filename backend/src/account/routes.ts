import { accountRoutes } from "@studiolo/contract/account/routes";
import { spendCode } from "../auth/codes";
import { sendEmailCode } from "../auth/sendEmailCode";
import type { Feature } from "../platform/feature";
import { handle, write } from "../platform/http/handlers";
import { deleteAccount } from "./deleteAccount";
import { deleteStudio } from "./deleteStudio";
import { exportMyData } from "./exportMyData";
import { farewellMail } from "./farewellMail";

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
    handle(accountRoutes.exportMyData, ({ runtime, caller }) => exportMyData(runtime, caller.userId)),
    handle(accountRoutes.deleteAccount, async ({ runtime, caller }) => {
      await deleteAccount(runtime, caller);
      return {};
    }),
    write(accountRoutes.deleteStudio, async (tx, actor, { name }) => {
      await deleteStudio(tx, actor, name);
      return {};
    }),
  ],
  jobs: [farewellMail],
};
