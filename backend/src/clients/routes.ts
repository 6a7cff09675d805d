import { clientsRoutes } from "@studiolo/contract/clients/routes";
import { createCard } from "../cards/createCard";
import type { Feature } from "../platform/feature";
import { write } from "../platform/http/handlers";

export const clientsFeature: Feature = {
  handlers: [
    write(clientsRoutes.createClient, async (tx, _actor, input) => {
      const { id, name, phone, email } = await createCard(tx, input);
      return { id, name, phone, email };
    }),
  ],
};
