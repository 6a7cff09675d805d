const excerptLength = 140;

/** The start of a text on one line, for a list row or a notice. */
export function excerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, " ")];
  const ending = characters.length > excerptLength ? "…" : "";
  return characters.slice(0, excerptLength).join("") + ending;
}
