import { accountRoutes } from "@studiolo/contract/account/routes";
import { defineWrite } from "../api/defineWrite";

export const useSendUnlockCode = defineWrite(accountRoutes.sendUnlockCode, { isQuiet: true });
export const useCheckUnlockCode = defineWrite(accountRoutes.checkUnlockCode, { isQuiet: true });
