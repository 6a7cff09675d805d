import { found, Refusal } from "@studiolo/contract/Refusal";
import type { Request } from "express";
import type { ReactNode } from "react";
import type { z } from "zod";
import type { Site } from "./enterSite";
import type { Reply } from "./servePage";

export type FormValues = Partial<Record<string, string>>;

export interface FormState {
  values: FormValues;
  errors: FormValues;
  /** Why the form failed, where no field is to blame. */
  problem?: string;
}

export const blankForm: FormState = { values: {}, errors: {} };

const typedFields = ["name", "email", "phone", "text", "code", "childName"];

/** What the address says, as the schema reads it. Anything else is a page that does not exist. */
export function readAddress<Schema extends z.ZodType>(schema: Schema, request: Request): z.output<Schema> {
  return found(schema.safeParse({ ...request.query, ...request.params }).data, "page");
}

/** A blank field counts as left out. Browsers send each line break as two characters. */
export function postedValues(request: Request): FormValues {
  const filled = Object.entries<unknown>(request.body ?? {}).flatMap(([name, value]) =>
    typeof value === "string" && value.trim() ? [[name, value.replaceAll("\r\n", "\n")]] : [],
  );
  return Object.fromEntries(filled);
}

/** Acts on a posted form. If that fails in any way, the form comes back with its values and the reason. */
export async function submitForm(
  site: Site,
  values: FormValues,
  act: () => Promise<Reply>,
  showAgain: (form: FormState) => ReactNode | Promise<ReactNode>,
): Promise<Reply> {
  try {
    return await act();
  } catch (error) {
    const refusal = error instanceof Refusal ? error : new Refusal("form_failed");
    if (refusal !== error) site.runtime.log.error({ err: error }, "website form failed");
    const { message, fields: errors = {} } = refusal.toBody(site.words);
    const problem = typedFields.some((name) => errors[name]) ? undefined : message;
    return { refusal, page: await showAgain({ values, errors, problem }) };
  }
}
