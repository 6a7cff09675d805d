import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { hasBody, type Route } from "@studiolo/contract/route";
import { id, text } from "@studiolo/contract/values";
import type { Request, Response } from "express";
import type { z } from "zod";
import { readJson, readUpload } from "./readBody";

const pathText = text(limits.nameLength);

/** The value as its schema reads it, or a refusal with the first problem of each field. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => [issue.path.join(".") || "body", issue.message]);
  throw new Refusal("invalid", { fields: Object.fromEntries(problems.reverse()) });
}

function readPathParameter([name, value]: [string, unknown]): [string, string] {
  const { data } = (name.endsWith("Id") ? id : pathText).safeParse(value);
  if (data === undefined) throw new Refusal("not_found", { what: "address" });
  return [name, data];
}

/** Path parameters and the validated query or body, as one object. */
export async function readInput(declared: Route, request: Request, response: Response): Promise<object> {
  const params = Object.fromEntries(Object.entries(request.params).map(readPathParameter));
  if (declared.upload) await readUpload(declared.upload.maxBytes, request, response);
  else if (hasBody(declared)) await readJson(request, response);
  const given: unknown = hasBody(declared) ? (request.body ?? {}) : request.query;
  return Object.assign({}, declared.input && parseOrRefuse(declared.input, given), params);
}
