import { AsYouType, isSupportedCountry } from "libphonenumber-js/max";
import { containing, searchKey, wordsLongestFirst } from "../db/searchKey";

export type QueryKind = "empty" | "short" | "pair" | "name" | "phone";

interface ClientQuery {
  kind: QueryKind;
  key: string;
  words: string[];
  /** LIKE patterns, which a name must all match. */
  wordPatterns: string[];
  longestWordPattern: string;
  /** A phone matches if it holds the digits as typed, or starts as they would in E.164. */
  digitsPattern?: string;
  numberStart?: string;
}

const fewestDigits = 3;
const readers = new Map<string, AsYouType>();

function startOfNumber(typed: string, country: string): string | undefined {
  const reader = readers.get(country) ?? new AsYouType(isSupportedCountry(country) ? country : undefined);
  readers.set(country, reader);
  reader.reset();
  reader.input(typed.replace(/[^\d+]/g, ""));
  return reader.getNumberValue();
}

/** What someone typed into the search box, as the patterns that find it. */
export function readQuery(typed: string, country: string): ClientQuery {
  const key = searchKey(typed);
  const [longestWord = key, ...otherWords] = wordsLongestFirst(key);
  const words = [longestWord, ...otherWords];
  const byName = {
    key,
    words,
    wordPatterns: words.map(containing),
    longestWordPattern: containing(longestWord),
  };
  if (key === "") return { kind: "empty", ...byName };

  const digits = key.replace(/\D/g, "");
  if (digits.length >= fewestDigits && /^[\d ()+./-]+$/.test(key)) {
    return {
      kind: "phone",
      ...byName,
      digitsPattern: containing(digits),
      numberStart: startOfNumber(key, country),
    };
  }
  if (/^[a-z\d]{2}$/.test(key)) return { kind: "pair", ...byName };
  const suitsTrigrams = /[a-z\d]{3}/.test(longestWord);
  return { kind: suitsTrigrams ? "name" : "short", ...byName };
}
