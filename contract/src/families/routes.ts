import { z } from "zod";
import { clientsOnly, managers, route } from "../route";
import { id, listOf, name } from "../values";

export const familySize = 20;

const namedCard = z.object({ id, name: z.string() });
export type NamedCard = z.infer<typeof namedCard>;

const familyMember = namedCard.extend({
  /** The account holder's own card, which a request without `clientId` means. */
  isOwn: z.boolean(),
  /** It may be the holder's or their child's, so the app asks "Is this you?". */
  isUnsure: z.boolean(),
  archived: z.boolean(),
  due: z.int(),
});
export type FamilyMember = z.infer<typeof familyMember>;

const family = listOf(familyMember).extend({ due: z.int() });
export type Family = z.infer<typeof family>;

export const newChild = z.object({ name });

const memberChanges = z
  .object({ name, relation: z.enum(["own", "family"], "Choose own or family") })
  .partial();
export type MemberChanges = z.infer<typeof memberChanges>;

// Who is in a family decides whom its shared passes cover.
const topics = ["clients", "passes"] as const;
const familyTopics = [...topics, "money", "bookings", "me"] as const;

export const familiesRoutes = {
  listFamily: route({
    method: "GET",
    path: "/studios/:studioId/family",
    summary: "The cards that the account holds in the studio, with what is due",
    access: clientsOnly,
    output: family,
    topics: familyTopics,
  }),
  addChild: route({
    method: "POST",
    path: "/studios/:studioId/family",
    summary: "Add a card for a child of the account",
    access: clientsOnly,
    input: newChild,
    output: namedCard,
    status: 201,
    topics,
  }),
  updateFamilyMember: route({
    method: "PATCH",
    path: "/studios/:studioId/family/:clientId",
    summary: "Rename a card that the account holds, or say whether it is the holder's own",
    access: clientsOnly,
    input: memberChanges,
    output: namedCard,
    topics,
  }),
  getCardFamily: route({
    method: "GET",
    path: "/studios/:studioId/clients/:clientId/family",
    summary: "The cards of a card's family, itself included",
    access: managers,
    /** `tie` is what holds the family together: an account, or an e-mail that has yet to sign in. */
    output: family.extend({ tie: z.enum(["account", "email"]).nullable() }),
    topics: familyTopics,
  }),
  addRelative: route({
    method: "POST",
    path: "/studios/:studioId/clients/:clientId/family",
    summary: "Put another card into this card's family",
    access: managers,
    input: z.object({ relativeId: id }),
    output: namedCard,
    topics,
  }),
};
