import { invalidField } from "@studiolo/contract/Refusal";
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/max";

// E.164 allows a plus and 15 digits.
const longestNumber = 16;
const longestAreaCode = 6;

/** "436641234567" could be Austrian without its plus, or a German landline without its zero. */
function mayBeForeign(text: string, local: PhoneNumber): boolean {
  if (!/^[1-9]/.test(text) || local.getType()?.includes("MOBILE")) return false;
  const digits = text.replace(/\D/g, "");
  const isWrittenInFull = local.isValid() && local.formatNational().replace(/\D/g, "") === digits;
  return !isWrittenInFull && Boolean(parsePhoneNumberFromString(`+${digits}`)?.isValid());
}

/** A typed phone in E.164, read by the country's habits, or null if it cannot be one. */
export function readPhone(typed: string, country: string = ""): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const parse = (text: string) => parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  const text = typed.trim().replace(/^\(\+/, "+(");
  // After an area code a slash is punctuation, but after a whole number it starts another.
  const beforeSlash = text.includes("/") ? parse(text.slice(0, text.lastIndexOf("/"))) : undefined;
  if (beforeSlash?.isValid() && beforeSlash.nationalNumber.length > longestAreaCode) return null;
  // "4915112345601" is also a valid local number in Germany, but people mean +49.
  const hasBareCountryCode = defaultCountry && text.startsWith(getCountryCallingCode(defaultCountry));
  const withPlus =
    hasBareCountryCode || text.startsWith("00") ? parse(`+${text.replace(/^00/, "")}`) : undefined;
  if (withPlus?.isValid()) return withPlus.number;
  const asTyped = parse(text);
  if (!asTyped?.isPossible() || asTyped.number.length > longestNumber) return null;
  return mayBeForeign(text, asTyped) ? null : asTyped.number;
}

/** For a form's `phone` field: absent stays absent, blank clears it, and nonsense is refused. */
export function phoneOrRefuse(typed: string | null | undefined, country?: string): string | null | undefined {
  if (typed === undefined) return undefined;
  if (!typed) return null;
  const phone = readPhone(typed, country);
  if (!phone) throw invalidField("phone", "Enter a whole phone number, like +49 30 901820");
  return phone;
}
