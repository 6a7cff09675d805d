import { todayRoutes } from "@studiolo/contract/today/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";

export const useToday = defineRead(todayRoutes.getToday);
export const useWaiting = definePages(todayRoutes.listWaiting);
export const useChanges = definePages(todayRoutes.listChanges);
