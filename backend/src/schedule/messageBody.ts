const listedLines = 5;

/** The first few lines, and how many more there are. */
export function shortList(lines: string[], separator: string = "\n"): string {
  const more = lines.length - listedLines;
  return [...lines.slice(0, listedLines), ...(more > 0 ? [`and ${more} more`] : [])].join(separator);
}

export function messageBody(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join("\n");
}
