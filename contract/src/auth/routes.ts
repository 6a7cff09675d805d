import { z } from "zod";
import { roles, route } from "../route";
import { studio } from "../studios/routes";
import { done, email, id, name, phone } from "../values";

export const membership = z.object({
  studio,
  role: z.enum(roles),
  staffId: id.nullable(),
  isOwner: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

export const me = z.object({
  id,
  email: z.string(),
  /** Empty until the first sign-in has asked for it. */
  name: z.string(),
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

export const authRoutes = {
  sendCode: route({
    method: "POST",
    path: "/auth/code",
    summary: "Send a sign-in code",
    access: "public",
    input: z.object({ email }),
    output: done,
    topics: [],
  }),
  verifyCode: route({
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code for a token",
    access: "public",
    input: z.object({ email, code: signInCode }),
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
