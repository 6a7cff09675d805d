import { studiosRoutes } from "@studiolo/contract/studios/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useFoundStudios = defineRead(studiosRoutes.findStudios);
export const useStudioDetails = defineRead(studiosRoutes.getStudio);
export const useSlugCheck = defineRead(studiosRoutes.checkSlug);
export const useRegisterStudio = defineWrite(studiosRoutes.registerStudio);
export const useUpdateStudio = defineWrite(studiosRoutes.updateStudio);
