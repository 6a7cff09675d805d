import { z } from "zod";
import { botInvitation } from "../bots/routes";
import { roles, route } from "../route";
import { studio } from "../studios/routes";
import { done, email, id, name, phone, text } from "../values";

const membership = z.object({
  studio,
  role: z.enum(roles),
  staffId: id.nullable(),
  isOwner: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

const me = z.object({
  id,
  email: z.string(),
  /** Empty until the first sign-in has asked for it. */
  name: z.string(),
  /** Until then, the name under which a studio invited the account to its team. */
  suggestedName: z.string().optional(),
  phone: z.string().nullable(),
  lockEnabled: z.boolean(),
  /** Set for a sign-in by bot, which opens the client role in this studio alone. */
  onlyStudioId: id.nullable(),
  memberships: z.array(membership),
});
export type Me = z.infer<typeof me>;

export const signInCode = z
  .string("Enter the 6 digits")
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "Enter the 6 digits");

/** The chat that opens `link` gets the code, and verifying it needs `secret`. */
export const botSignIn = botInvitation.extend({ secret: z.string() });
export type BotSignInStart = z.infer<typeof botSignIn>;

export const authRoutes = {
  sendCode: route({
    method: "POST",
    path: "/auth/code",
    summary: "Send a sign-in code by e-mail, or start a sign-in through a studio's bot",
    access: "public",
    input: z
      .object({ email: email.optional(), botId: id.optional() })
      .refine((given) => (given.email === undefined) !== (given.botId === undefined), {
        path: ["email"],
        error: "Give either an e-mail address or a botId",
      }),
    output: botSignIn.partial(),
    topics: [],
  }),
  verifyCode: route({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code for a token",
    access: "public",
    /** With both `email` and `secret`, the code is the e-mail's, and the chat proved before is linked. */
    input: z
      .object({ code: signInCode, email: email.optional(), secret: text(100).optional() })
      .refine((given) => given.email ?? given.secret, {
        path: ["email"],
        error: "Give an e-mail address or a bot sign-in's secret",
      }),
    output: z.object({ token: z.string(), user: me }),
    topics: [],
  }),
  signOut: route({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this sign-in, or all of the account's",
    access: "signedIn",
    input: z.object({ everywhere: z.boolean().default(false) }),
    output: done,
    topics: [],
  }),
  getMe: route({
    method: "GET",
    path: "/me",
    summary: "The account and its memberships",
    access: "signedIn",
    output: me,
    topics: ["me", "studio"],
  }),
  updateMe: route({
    method: "PATCH",
    path: "/me",
    summary: "Edit the profile",
    access: "account",
    input: z.object({ name, phone: phone.nullable(), lockEnabled: z.boolean() }).partial(),
    output: me,
    topics: ["me"],
  }),
};
