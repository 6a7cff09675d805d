import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useCreateSessions = defineWrite(scheduleRoutes.createSessions);
export const useUpdateSessions = defineWrite(scheduleRoutes.updateSessions);
export const useCancellationPreview = defineRead(scheduleRoutes.previewCancellation);
export const useCalls = definePages(scheduleRoutes.listCalls);
export const useFinishCall = defineWrite(scheduleRoutes.finishCall);
