import { readdirSync, readFileSync } from "node:fs";
import ts from "typescript";
import { clientsOnly, managers, roles, staffRoles } from "@studiolo/contract/route";

const namedRoles = { clientsOnly, managers, roles, staffRoles };

function entriesIn(node: ts.Node) {
  if (!ts.isObjectLiteralExpression(node)) return node.getChildren().flatMap(entriesIn);
  const fields: Record<string, string> = Object.fromEntries(
    node.properties
      .filter(ts.isPropertyAssignment)
      .map(({ name, initializer }) => [name.getText(), initializer.getText()]),
  );
  if (!fields.component) return [];
  const { name, path, roles: allowed = "roles" } = fields;
  return [
    { name: JSON.parse(name), path: JSON.parse(path), roles: namedRoles[allowed] ?? JSON.parse(allowed) },
  ];
}

/** Every entry of every `screens.ts`. They are read as text, since Node cannot load React Native. */
export const declaredScreens: { name: string; path: string; roles: string[] }[] = [
  "frontend/app",
  "frontend/src",
]
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /[\\/]screens\.ts$/.test(file))
  .flatMap((file) =>
    entriesIn(ts.createSourceFile(file, readFileSync(file, "utf8"), ts.ScriptTarget.Latest, true)),
  );

/** Fills in a path's parameters. Null if there is no value for one. */
export function addressOf(path: string, values: Record<string, string | undefined>) {
  const parts = path.split("/").map((part) => (part.startsWith(":") ? values[part.slice(1)] : part));
  return parts.includes(undefined) ? null : `/app/${parts.join("/")}`;
}

export function screensOf(role: string, values: Record<string, string | undefined>) {
  return declaredScreens
    .filter((screen) => screen.roles.includes(role))
    .map(({ name, path }) => ({ name, role, address: addressOf(path, values) }));
}
