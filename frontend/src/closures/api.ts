import { closuresRoutes } from "@studiolo/contract/closures/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useClosurePreview = defineRead(closuresRoutes.previewClosure);
export const useCloseStudio = defineWrite(closuresRoutes.closeStudio);
export const useReopenStudio = defineWrite(closuresRoutes.reopenStudio);
export const useSessionsToCover = defineRead(closuresRoutes.listCover);
export const useCoverPreview = defineRead(closuresRoutes.previewCover);
export const useArrangeCover = defineWrite(closuresRoutes.arrangeCover);
