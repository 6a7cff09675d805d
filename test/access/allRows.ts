import type { AccessRows } from "./answers";

export const rows: AccessRows = Object.assign(
  {},
  ...Object.values(import.meta.glob("./rows/*.ts", { eager: true, import: "rows" })),
);
