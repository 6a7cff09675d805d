import { hasBody, pathParameterNames, type Route } from "@studiolo/contract/route";
import { routes } from "@studiolo/contract/routeTable";
import { z } from "zod";

type JsonSchema = z.core.JSONSchema.BaseSchema;

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.unknown().optional(),
});

function schemaOf(schema: z.ZodType, io: "input" | "output"): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: "any" }), $schema: undefined };
}

function json(schema: object): object {
  return { "application/json": { schema } };
}

function parameters(route: Route, input: JsonSchema): object[] {
  const text = { type: "string" };
  const inStudio = typeof route.access !== "string";
  const query = hasBody(route) ? [] : Object.entries(input.properties ?? {});
  return [
    ...pathParameterNames(route).map((name) => ({ name, in: "path", required: true, schema: text })),
    ...query.map(([name, schema]) => ({
      name,
      in: "query",
      required: input.required?.includes(name),
      schema,
    })),
    ...(inStudio ? [{ name: "as", in: "query", schema: { enum: ["client"] } }] : []),
    ...(inStudio && route.method !== "GET" ? [{ name: "Idempotency-Key", in: "header", schema: text }] : []),
  ];
}

function requestBody(route: Route, input: JsonSchema): object | undefined {
  if (!route.upload) return hasBody(route) && route.input ? { content: json(input) } : undefined;
  const properties = { ...input.properties, file: { type: "string", format: "binary" } };
  return { content: { "multipart/form-data": { schema: { ...input, properties } } } };
}

function operation(name: string, route: Route): object {
  const input = schemaOf(route.input ?? z.object({}), "input");
  const content = route.download ? { [route.download]: {} } : json(schemaOf(route.output, "output"));
  return {
    operationId: name,
    summary: route.summary,
    description: `Who may call it: ${[route.access].flat().join(", ")}.`,
    security: route.access === "public" ? [] : [{ token: [] }],
    parameters: parameters(route, input),
    requestBody: requestBody(route, input),
    responses: {
      [route.status ?? 200]: { description: "Success", content },
      default: { description: "Refusal", content: json({ $ref: "#/components/schemas/Error" }) },
    },
  };
}

export function openApiDocument(publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Studiolo", version: "0.1.0" },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas: { Error: schemaOf(errorBody, "output") },
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
    },
  };
}
