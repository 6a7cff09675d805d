import { passesRoutes } from "@studiolo/contract/passes/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const usePassTypes = defineRead(passesRoutes.listPassTypes);
export const useCreatePassType = defineWrite(passesRoutes.createPassType);
export const useUpdatePassType = defineWrite(passesRoutes.updatePassType);
export const useRemovePassType = defineWrite(passesRoutes.removePassType);
export const usePass = defineRead(passesRoutes.getPass);
export const useMyPasses = defineRead(passesRoutes.listMyPasses);
export const useSellPass = defineWrite(passesRoutes.sellPass);
export const useSharePass = defineWrite(passesRoutes.sharePass);
export const useFreezePass = defineWrite(passesRoutes.freezePass);
export const useEndFreeze = defineWrite(passesRoutes.endFreeze);
export const useExtendPass = defineWrite(passesRoutes.extendPass);
export const useAdjustPass = defineWrite(passesRoutes.adjustPass);
export const useRefundPass = defineWrite(passesRoutes.refundPass);
export const useRestorePass = defineWrite(passesRoutes.restorePass);
