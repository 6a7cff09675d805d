import { clientsRoutes } from "@studiolo/contract/clients/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useClientBookings = definePages(clientsRoutes.listClientBookings);
export const useInvitedCard = defineRead(clientsRoutes.previewInvitation);
export const useUpdateClient = defineWrite(clientsRoutes.updateClient);
export const useMergeClients = defineWrite(clientsRoutes.mergeClients);
export const useInviteClient = defineWrite(clientsRoutes.inviteClient);
export const useAcceptInvitation = defineWrite(clientsRoutes.acceptInvitation);
