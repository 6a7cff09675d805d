import { clientsRoutes } from "@studiolo/contract/clients/routes";
import { limits } from "@studiolo/contract/limits";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useClientPages = definePages(clientsRoutes.searchClients, { limit: limits.pageRows });
export const useClientCard = defineRead(clientsRoutes.getClient);
export const useCreateClient = defineWrite(clientsRoutes.createClient);
export const useUnlinkClient = defineWrite(clientsRoutes.unlinkClient);
