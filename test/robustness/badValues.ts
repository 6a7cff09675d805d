import { z } from "zod";
import { pathParameterNames } from "@studiolo/contract/route";

const byType = {
  string: [7, "a\0b", "\uD800", "x".repeat(5000), "", "'; --%_\\"],
  integer: ["seven", -1, 0, 1.5, 2 ** 31, 1e300],
  boolean: ["perhaps"],
  array: ["one", [], [null], [["nested"]]],
  object: ["one", {}],
  date: ["2027-02-30", "0000-01-01", "2000-01-01", "2099-12-31", "tomorrow"],
  uuid: ["1", "00000000-0000-4000-8000-000000000000"],
};
const cursors = ["99999999999999999999999", "-1", "[1,2]", "W10", "2027-02-30T00:00:00.000Z 1"];

const neverValid = ["a\0b", "seven", 1e300, "perhaps", "nested", "2027-02-30", "0000-01-01", "tomorrow"];

/** The other values lie at the edge of what is allowed, and some routes rightly take them. */
export function mustBeRefused(request, foreignIds) {
  const text = JSON.stringify(request);
  return [...neverValid, ...foreignIds].some((value) => text.includes(JSON.stringify(value)));
}

export const badTexts = [...byType.string, ...byType.integer, ...byType.date, ...byType.uuid].map(String);

function* badVersions(schema, valid, foreignIds) {
  for (const option of schema.anyOf ?? schema.oneOf ?? []) yield* badVersions(option, valid, foreignIds);
  yield* byType[schema.format] ?? byType[schema.type] ?? [];
  if (schema.maximum) yield schema.maximum;
  for (const item of schema.items ? badVersions(schema.items, valid?.[0], foreignIds) : []) yield [item];

  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    const particular = name === "after" ? cursors : [foreignIds[name] ?? null];
    for (const value of [...particular, ...badVersions(property, valid?.[name], foreignIds)])
      yield { ...valid, [name]: value };
  }
}

/** The valid request with one value spoilt at a time, by the route's own schema. */
export function badRequests(route, valid, foreignIds) {
  const input = z.toJSONSchema(route.input ?? z.object({}), { io: "input", unrepresentable: "any" });
  const names = pathParameterNames(route).filter((name) => name !== "studioId");
  const path = { properties: Object.fromEntries(names.map((name) => [name, { format: "uuid" }])) };
  return [path, input]
    .flatMap((schema) => [...badVersions(schema, valid, foreignIds)])
    .filter((request) => typeof request === "object");
}
