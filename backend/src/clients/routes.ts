import { clientsRoutes } from "@studiolo/contract/clients/routes";
import { createCard } from "../cards/createCard";
import type { Feature } from "../platform/feature";
import { handle, read, write } from "../platform/http/handlers";
import { acceptInvitation, previewInvitation } from "./acceptInvitation";
import { getClient } from "./getClient";
import { inviteClient } from "./inviteClient";
import { listClientBookings } from "./listClientBookings";
import { mergeClients } from "./mergeClients";
import { searchClients } from "./searchClients";
import { unlinkClient } from "./unlinkClient";
import { updateClient } from "./updateClient";

export const clientsFeature: Feature = {
  handlers: [
    write(clientsRoutes.createClient, async (tx, _actor, input) => {
      const { id, name, phone, email } = await createCard(tx, input);
      return { id, name, phone, email };
    }),
    read(clientsRoutes.searchClients, searchClients),
    read(clientsRoutes.getClient, getClient),
    read(clientsRoutes.listClientBookings, listClientBookings),
    write(clientsRoutes.updateClient, updateClient),
    write(clientsRoutes.mergeClients, mergeClients),
    write(clientsRoutes.unlinkClient, unlinkClient),
    write(clientsRoutes.inviteClient, inviteClient),
    handle(clientsRoutes.previewInvitation, ({ runtime, caller, input }) =>
      previewInvitation(runtime, caller, input.secret),
    ),
    handle(clientsRoutes.acceptInvitation, ({ runtime, caller, input }) =>
      acceptInvitation(runtime, caller, input.secret),
    ),
  ],
};
