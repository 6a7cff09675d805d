import { signInCode } from "@studiolo/contract/auth/routes";
import { email } from "@studiolo/contract/values";
import { eq } from "drizzle-orm";
import type { Request, Response } from "express";
import { z } from "zod";
import { issueToken } from "../../auth/issueToken";
import { proveEmail } from "../../auth/proveEmail";
import { sendEmailCode } from "../../auth/sendEmailCode";
import { endSignIns } from "../../auth/signOut";
import { signIns } from "../../db/tables/signIn";
import { clientActor, type ClientActor } from "../../platform/actor";
import { parseOrRefuse } from "../../platform/http/readInput";
import { digest } from "../../platform/secrets";
import type { Site } from "./enterSite";
import { postedValues, type FormState, type FormValues } from "./forms";
import type { Reply } from "./servePage";
import { clearSiteCookie, readSiteCookie, setSiteCookie } from "./siteCookie";

const addressOnly = z.object({ email });
const proof = z.object({ email, code: signInCode });

/**
 * Takes a form's step of signing in: `send` a code (or `resend` it), `check` it, or go back to `edit`.
 * Gives the visitor once the code is right, and from then on the site knows them too.
 */
export async function advanceSignIn(
  site: Site,
  values: FormValues,
  response: Response,
): Promise<ClientActor | null> {
  const { runtime } = site;
  if (values.step === "edit") return null;
  if (values.step !== "check") {
    await sendEmailCode(runtime, parseOrRefuse(addressOnly, values).email, response.req.ip ?? "");
    return null;
  }
  const given = parseOrRefuse(proof, values);
  const { id: userId, name, phone } = await proveEmail(runtime, given.email, given.code);
  setSiteCookie(runtime.settings, response, await issueToken(runtime, userId, { kind: "site" }));
  site.visitor = clientActor({ userId, name, phone, email: given.email });
  return site.visitor;
}

export function isAwaitingCode({ values, errors, problem }: FormState): boolean {
  const { code: _wrongCode, ...otherErrors } = errors;
  if (!values.email || values.step === "edit" || Object.keys(otherErrors).length > 0) return false;
  return !problem || values.step === "check" || values.step === "resend";
}

export async function signOutOfSites(site: Site, request: Request, response: Response): Promise<Reply> {
  const token = readSiteCookie(request);
  if (site.visitor && token) await endSignIns(site.db, eq(signIns.tokenHash, digest(token)));
  clearSiteCookie(site.runtime.settings, response);
  const { next } = postedValues(request);
  return { redirect: next?.startsWith(`${site.home}/book`) ? next : site.home };
}
