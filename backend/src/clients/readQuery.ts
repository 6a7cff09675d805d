import { AsYouType, isSupportedCountry } from "libphonenumber-js/max";
import { containing, searchKey } from "../db/searchKey";
import { readPhone } from "../platform/phones";

export type QueryKind = "empty" | "short" | "name" | "phone";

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
  wholePhone: string | null;
}

export const wordBreak = "[ ,-]+";
const fewestDigits = 3;

function startOfNumber(typed: string, country: string): string | undefined {
  const reader = new AsYouType(isSupportedCountry(country) ? country : undefined);
  reader.input(typed.replace(/[^\d+]/g, ""));
  return reader.getNumberValue();
}

/** What someone typed into the search box, as the patterns that find it. */
export function readQuery(typed: string, country: string): ClientQuery {
  const key = searchKey(typed);
  const [longestWord = key, ...otherWords] = key
    .split(new RegExp(wordBreak))
    .filter(Boolean)
    .sort((one, other) => other.length - one.length);
  const words = [longestWord, ...otherWords];
  const byName = {
    key,
    words,
    wordPatterns: words.map(containing),
    longestWordPattern: containing(longestWord),
  };
  if (key === "") return { ...byName, kind: "empty", wholePhone: null };

  const digits = key.replace(/\D/g, "");
  if (digits.length >= fewestDigits && /^[\d ()+./-]+$/.test(key)) {
    return {
      ...byName,
      kind: "phone",
      digitsPattern: containing(digits),
      numberStart: startOfNumber(key, country),
      wholePhone: readPhone(key, country),
    };
  }
  const suitsTrigrams = /[a-z\d]{3}/.test(longestWord);
  return { ...byName, kind: suitsTrigrams ? "name" : "short", wholePhone: null };
}
