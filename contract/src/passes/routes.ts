import { z } from "zod";
import { moneyTopics, refundRequest, tender } from "../money/routes";
import { bill, reason } from "../money/shapes";
import { managers, roles, route, staffRoles } from "../route";
import { daysBetween } from "../time";
import { amount, day, dayRange, id, listOf, text, wholeNumber } from "../values";
import { heldPass, mostDays, mostVisits, pass, passChoice, passDetail, passTerms, passType } from "./shapes";

const longestFreezeDays = 366;

export const newPassType = passTerms.partial({ serviceIds: true });
export type NewPassType = z.infer<typeof newPassType>;

const passTypeChanges = passType.omit({ id: true }).partial();
export type PassTypeChanges = z.infer<typeof passTypeChanges>;

export const passSale = z.object({
  clientId: id,
  typeId: id,
  startsOn: day.optional(),
  price: amount.optional(),
  shared: z.boolean().optional(),
  /** What is not paid now stays due. */
  payment: tender.extend({ amount }).optional(),
});
export type PassSale = z.infer<typeof passSale>;

export const freezeRange = dayRange.refine(({ from, to }) => daysBetween(from, to) < longestFreezeDays, {
  path: ["to"],
  error: `Freeze for at most ${longestFreezeDays} days at a time`,
});

export const passExtension = z.object({ days: wholeNumber(1, mostDays), reason: text(500).optional() });

export const passAdjustment = z.object({
  visits: wholeNumber(-mostVisits, mostVisits).refine((visits) => visits !== 0, "Add or remove a visit"),
  reason,
});

export const passRefund = refundRequest.extend({ amount });

const passPath = "/studios/:studioId/passes/:passId";
const passChange = { access: managers, output: pass, topics: moneyTopics } as const;

export const passesRoutes = {
  listPassTypes: route({
    method: "GET",
    path: "/studios/:studioId/pass-types",
    summary: "The passes on sale; archived ones for staff only",
    access: roles,
    output: listOf(passType),
    topics: ["passes"],
  }),
  createPassType: route({
    method: "POST",
    path: "/studios/:studioId/pass-types",
    summary: "Add a pass type; null visits means unlimited",
    access: managers,
    input: newPassType,
    output: passType,
    status: 201,
    topics: ["passes"],
  }),
  updatePassType: route({
    method: "PATCH",
    path: "/studios/:studioId/pass-types/:typeId",
    summary: "Edit, archive or restore a pass type. Sold passes keep their terms",
    access: managers,
    input: passTypeChanges,
    output: passType,
    topics: ["passes"],
  }),
  removePassType: route({
    method: "DELETE",
    path: "/studios/:studioId/pass-types/:typeId",
    summary: "Delete a pass type, or archive it if it has been sold",
    access: managers,
    output: z.object({ archived: z.boolean() }),
    topics: ["passes"],
  }),
  sellPass: route({
    ...passChange,
    method: "POST",
    path: "/studios/:studioId/passes",
    summary: "Sell a pass, paid in full, in part or later",
    input: passSale,
    status: 201,
  }),
  getPass: route({
    method: "GET",
    path: passPath,
    summary: "A pass with its freezes and its ledger",
    access: ["manager", "client"],
    output: passDetail,
    topics: ["passes", "money", "clients"],
  }),
  sharePass: route({
    ...passChange,
    method: "PATCH",
    path: passPath,
    summary: "Let the holder's other cards use the pass, or stop that",
    input: z.object({ shared: z.boolean() }),
  }),
  freezePass: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/freezes`,
    summary: "Freeze a pass, which moves its expiry by the frozen days",
    input: freezeRange,
    status: 201,
  }),
  endFreeze: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/freezes/:freezeId/end`,
    summary: "End a freeze early; the pass works again from backOn, by default today",
    input: z.object({ backOn: day.optional() }),
  }),
  extendPass: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/extensions`,
    summary: "Add days to a pass's expiry",
    input: passExtension,
    status: 201,
  }),
  adjustPass: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/adjustments`,
    summary: "Add visits to a pass, or remove some",
    input: passAdjustment,
    status: 201,
  }),
  refundPass: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/refund`,
    summary: "End a pass and give back up to what was paid for it",
    input: passRefund,
  }),
  restorePass: route({
    ...passChange,
    method: "POST",
    path: `${passPath}/restore`,
    summary: "Undo a pass's refund: void its entries and give the visits back",
    input: z.object({ reason }),
  }),
  listPassChoices: route({
    method: "GET",
    path: "/studios/:studioId/bookings/:bookingId/passes",
    summary: "The passes that could pay for a booking",
    access: staffRoles,
    output: listOf(passChoice),
    topics: ["passes"],
  }),
  payByPass: route({
    method: "PUT",
    path: "/studios/:studioId/bookings/:bookingId/pass",
    summary:
      "Use a visit of a pass for a booking now, or with null give it back and keep the booking off passes",
    access: staffRoles,
    input: z.object({
      passId: id.nullable(),
      /** Null only gives the visit back, and is not remembered as a choice. */
      isUndo: z.boolean().optional(),
    }),
    output: bill,
    topics: [...moneyTopics, "payroll"],
  }),
  listMyPasses: route({
    method: "GET",
    path: "/me/passes",
    summary: "The passes of the account's cards in every studio, live ones first",
    access: "signedIn",
    output: listOf(heldPass),
    topics: ["passes", "money", "clients"],
  }),
};
