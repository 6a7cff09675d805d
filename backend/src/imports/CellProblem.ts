const quotedLength = 60;

/** Why a row is left out. It is no `Error`, whose stack trace would slow a file with 50,000 of them. */
export class CellProblem {
  constructor(readonly message: string) {}
}

export function quoted(value: string): string {
  const letters = [...value.slice(0, quotedLength * 2)];
  return `"${letters.slice(0, quotedLength).join("")}${letters.length > quotedLength ? "…" : ""}"`;
}
