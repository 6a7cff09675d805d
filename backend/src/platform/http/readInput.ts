import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { hasBody, type Route } from "@studiolo/contract/route";
import { id, text } from "@studiolo/contract/values";
import express, { type Request, type RequestHandler, type Response } from "express";
import multer from "multer";
import type { z } from "zod";

const readJson = express.json({ limit: limits.bodyBytes, type: () => true });
const pathText = text(limits.nameLength);

function sizeText(bytes: number): string {
  return bytes < 1024 ** 2 ? `${bytes / 1024} KB` : `${bytes / 1024 ** 2} MB`;
}

function uploadReader(maxBytes: number): RequestHandler {
  const sizes = { fileSize: maxBytes, fieldSize: limits.bodyBytes, fields: 20, files: 1 };
  return multer({ limits: sizes, defParamCharset: "utf8" }).single("file");
}

async function readBody({ upload }: Route, request: Request, response: Response): Promise<void> {
  const maxBytes = upload?.maxBytes ?? limits.bodyBytes;
  const tooLarge = (): Refusal => new Refusal("too_large", { limit: sizeText(maxBytes) });
  if (upload && Number(request.headers["content-length"]) > maxBytes + limits.bodyBytes) throw tooLarge();
  // Once the caller has hung up, Express would take the body for an empty one.
  if (!request.socket.readable) throw new Refusal("malformed");

  const reader = upload ? uploadReader(maxBytes) : readJson;
  const error = await new Promise<unknown>((resolve) => reader(request, response, resolve));
  if (error) {
    const { status, code } = error as { status?: number; code?: string };
    throw status === 413 || code === "LIMIT_FILE_SIZE" ? tooLarge() : new Refusal("malformed");
  }
  if (upload && !request.file) throw invalidField("file", "Choose a file");
}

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
  if (hasBody(declared)) await readBody(declared, request, response);
  const given: unknown = hasBody(declared) ? (request.body ?? {}) : request.query;
  return Object.assign({}, declared.input && parseOrRefuse(declared.input, given), params);
}
