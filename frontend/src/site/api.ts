import { siteRoutes } from "@studiolo/contract/site/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useWebsite = defineRead(siteRoutes.getWebsite);
export const useUpdateWebsite = defineWrite(siteRoutes.updateWebsite);
