import { familiesRoutes } from "@studiolo/contract/families/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useFamily = defineRead(familiesRoutes.listFamily);
export const useAddChild = defineWrite(familiesRoutes.addChild);
export const useUpdateFamilyMember = defineWrite(familiesRoutes.updateFamilyMember);
export const useCardFamily = defineRead(familiesRoutes.getCardFamily);
export const useAddRelative = defineWrite(familiesRoutes.addRelative);
