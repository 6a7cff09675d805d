import { AsYouType, isSupportedCountry } from "libphonenumber-js/max";
import { containing, searchKey } from "../db/searchKey";
import { readPhone } from "../platform/phones";

/** Which index can answer: none of the text's words is long enough for trigrams, one is, or it is a number. */
export type QueryKind = "short" | "name" | "phone";

export interface ClientQuery {
  kind: QueryKind;
  words: string[];
  /** LIKE patterns, the longest first. A name must match them all. */
  namePatterns: string[];
  /** LIKE patterns: the digits as typed, and read as the start of a number. A phone must match either. */
  phonePatterns: string[];
  wholePhone: string | null;
}

export const wordBreak = "[ ,-]+";
const trigramLength = 3;

function startOfNumber(typed: string, country: string): string | undefined {
  const reader = new AsYouType(isSupportedCountry(country) ? country : undefined);
  reader.input(typed.replace(/[^\d+]/g, ""));
  return reader.getNumberValue();
}

/** What someone typed into the search box, as the patterns that find it. */
export function readQuery(typed: string, country: string): ClientQuery {
  const key = searchKey(typed);
  const words = key
    .split(new RegExp(wordBreak))
    .filter(Boolean)
    .sort((one, other) => other.length - one.length);
  const byName = { words, namePatterns: (words.length > 0 ? words : [key]).map(containing) };

  const digits = key.replace(/\D/g, "");
  if (digits.length >= trigramLength && /^[\d ()+./-]+$/.test(key)) {
    const wholePhone = readPhone(key, country);
    const phonePatterns = [containing(digits), `${startOfNumber(key, country) ?? digits}%`];
    return { ...byName, kind: "phone", phonePatterns, wholePhone };
  }
  const hasTrigram = new RegExp(`[a-z\\d]{${trigramLength}}`).test(words[0] ?? "");
  return { ...byName, kind: hasTrigram ? "name" : "short", phonePatterns: [], wholePhone: null };
}
