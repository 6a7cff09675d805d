import { z } from "zod";
import { route, staffRoles } from "../route";
import { email, id, longText, name, phone } from "../values";

export const client = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});
export type Client = z.infer<typeof client>;

export const newClient = z.object({
  name,
  phone: phone.nullish(),
  email: email.nullish(),
  note: longText.optional(),
});
export type NewClient = z.infer<typeof newClient>;

export const clientsRoutes = {
  createClient: route({
    method: "POST",
    path: "/studios/:studioId/clients",
    summary: "Add a client card",
    access: staffRoles,
    input: newClient,
    output: client,
    status: 201,
    topics: ["clients"],
  }),
};
