import anyAscii from "any-ascii";

/** A name without case, accents or script: "Žofie Černá" gives "zofie cerna". */
export function searchKey(text: string): string {
  return anyAscii(text.normalize("NFC")).toLowerCase().replace(/\s+/g, " ").trim();
}

/** A LIKE pattern that finds the text anywhere, with `%` and `_` as plain characters. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}
