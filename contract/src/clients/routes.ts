import { z } from "zod";
import { managers, route, staffRoles } from "../route";
import { email, id, instant, listOf, longText, name, pagingById, phone, text } from "../values";
import { cardBooking, cardDetails, client, clientCard } from "./card";
import { clientSearch, foundClient } from "./search";

export const newClient = z.object({
  name,
  phone: phone.nullish(),
  email: email.nullish(),
  note: longText.optional(),
});
export type NewClient = z.infer<typeof newClient>;

const clientChanges = newClient.extend({ archived: z.boolean() }).partial();
export type ClientChanges = z.infer<typeof clientChanges>;

export const invitationDays = 7;
const invitationSecret = z.object({ secret: text(100) });

const cardInvitation = z.object({ url: z.string(), expiresAt: instant });
export type CardInvitation = z.infer<typeof cardInvitation>;

const invitedCard = z.object({ studioId: id, studioName: z.string(), clientName: z.string() });
export type InvitedCard = z.infer<typeof invitedCard>;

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
  searchClients: route({
    method: "POST",
    path: "/studios/:studioId/clients/search",
    summary: "Find cards by name or phone, in the order of their names",
    access: staffRoles,
    input: clientSearch,
    output: listOf(foundClient),
    topics: ["clients", "bookings", "passes", "money"],
  }),
  getClient: route({
    method: "GET",
    path: "/studios/:studioId/clients/:clientId",
    summary: "A card with its debt, passes and latest bookings",
    access: staffRoles,
    output: clientCard,
    topics: ["clients", "schedule", "bookings", "passes", "money"],
  }),
  listClientBookings: route({
    method: "GET",
    path: "/studios/:studioId/clients/:clientId/bookings",
    summary: "All bookings of a card, latest start first",
    access: staffRoles,
    input: z.object(pagingById),
    output: listOf(cardBooking),
    topics: ["schedule", "bookings", "passes", "money"],
  }),
  updateClient: route({
    method: "PATCH",
    path: "/studios/:studioId/clients/:clientId",
    summary: "Edit, archive or restore a card",
    access: managers,
    input: clientChanges,
    output: cardDetails,
    topics: ["clients"],
  }),
  mergeClients: route({
    method: "POST",
    path: "/studios/:studioId/clients/:clientId/merges",
    summary: "Move everything of a duplicate to this card, and delete the duplicate",
    access: managers,
    input: z.object({ duplicateId: id }),
    output: cardDetails,
    topics: ["clients", "bookings", "passes", "money", "inbox", "reviews"],
  }),
  unlinkClient: route({
    method: "DELETE",
    path: "/studios/:studioId/clients/:clientId/holder",
    summary: "Take a card away from the account that holds it",
    access: managers,
    output: cardDetails,
    topics: ["clients", "passes"],
  }),
  inviteClient: route({
    method: "POST",
    path: "/studios/:studioId/clients/:clientId/invitations",
    summary: "Make a link that gives the card to the account that accepts it",
    access: managers,
    output: cardInvitation,
    status: 201,
    topics: [],
  }),
  previewInvitation: route({
    method: "POST",
    path: "/invitations/preview",
    summary: "Whose card an invitation is for",
    access: "account",
    input: invitationSecret,
    output: invitedCard,
    topics: [],
  }),
  acceptInvitation: route({
    method: "POST",
    path: "/invitations/accept",
    summary: "Take the card that an invitation is for",
    access: "account",
    input: invitationSecret,
    output: invitedCard,
    topics: ["me", "clients", "bookings", "passes"],
  }),
};
