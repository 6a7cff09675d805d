import anyAscii from "any-ascii";

/** A name without case, accents or script: "Žofie Černá" gives "zofie cerna". */
export function searchKey(text: string): string {
  return anyAscii(text.normalize("NFC")).toLowerCase().replace(/\s+/g, " ").trim();
}

/** A LIKE pattern that finds the text anywhere, with `%` and `_` as plain characters. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

export const wordBreak = "[ ,-]+";

/** The longest word is the best one for the trigram index. */
export function wordsLongestFirst(key: string): string[] {
  return key
    .split(new RegExp(wordBreak))
    .filter(Boolean)
    .sort((one, other) => other.length - one.length);
}
