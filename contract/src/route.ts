import type { z } from "zod";
import type { Topic } from "./events";

export const roles = ["manager", "trainer", "client"] as const;
export type Role = (typeof roles)[number];

export const managers = ["manager"] as const;
export const staffRoles = ["manager", "trainer"] as const;
export const clientsOnly = ["client"] as const;
export type StaffRole = (typeof staffRoles)[number];

/**
 * Who may call a route: anyone, any sign-in (a bot's too), a sign-in proved by e-mail,
 * or the listed roles of the studio in the path.
 */
type Access = "public" | "signedIn" | "account" | readonly Role[];

export interface Route {
  method: "GET" | "POST" | "PATCH" | "PUT" | "DELETE";
  /** Parameters whose name ends in `Id` must be UUIDs. */
  path: string;
  summary: string;
  access: Access;
  /** The query of a GET or DELETE, otherwise the JSON body or the text fields of an upload. */
  input?: z.ZodType<object, object>;
  output: z.ZodType;
  status?: 201 | 202;
  /** What a read depends on, or what a write changes. Drives refetching in the app. */
  topics: readonly Topic[];
  /** The request is multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** The answer is a file of this media type. */
  download?: string;
}

export function route<const Declared extends Route>(declared: Declared): Declared {
  return declared;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Params<R extends Route> = Record<ParamNames<R["path"]>, string>;

/** What a caller sends: path parameters and input in one object. */
export type RequestOf<R extends Route> = Params<R> & (R extends { input: infer S } ? z.input<S> : unknown);
/** What a handler receives, after validation. */
export type InputOf<R extends Route> = Params<R> & (R extends { input: infer S } ? z.output<S> : unknown);
export type OutputOf<R extends Route> = z.output<R["output"]>;

const pathParameter = /:(\w+)/g;

export function pathParameterNames(declared: Route): string[] {
  return (declared.path.match(pathParameter) ?? []).map((parameter) => parameter.slice(1));
}

export function hasBody(declared: Route): boolean {
  return declared.method !== "GET" && declared.method !== "DELETE";
}

interface HttpCall {
  method: Route["method"];
  path: string;
  query: Record<string, unknown>;
  body?: Record<string, unknown>;
}

/** Splits a flat request into path, query and body. `as: "client"` always travels in the query. */
export function toHttpCall(declared: Route, request: object): HttpCall {
  const { as, ...values } = request as Record<string, unknown>;
  const path = declared.path.replace(pathParameter, (_, name: string) => {
    const value = encodeURIComponent(String(values[name]));
    delete values[name];
    return value;
  });
  return hasBody(declared)
    ? { method: declared.method, path, query: { as }, body: values }
    : { method: declared.method, path, query: { ...values, as } };
}
