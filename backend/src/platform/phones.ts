import { invalidField } from "@studiolo/contract/Refusal";
import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/max";

/** A typed phone in E.164, read by the country's habits, or null if it cannot be one. */
export function readPhone(typed: string, country: string = ""): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const parse = (text: string) => parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  const text = typed.trim().replace(/^\(\+/, "+(");
  // "4915112345601" is also a valid local number in Germany, but people mean +49.
  const hasBareCountryCode = defaultCountry && text.startsWith(getCountryCallingCode(defaultCountry));
  const withPlus =
    hasBareCountryCode || text.startsWith("00") ? parse(`+${text.replace(/^00/, "")}`) : undefined;
  if (withPlus?.isValid()) return withPlus.number;
  const asTyped = parse(text);
  return asTyped?.isPossible() ? asTyped.number : null;
}

/** For a form's `phone` field: absent stays absent, blank clears it, and nonsense is refused. */
export function phoneOrRefuse(typed: string | null | undefined, country?: string): string | null | undefined {
  if (typed === undefined) return undefined;
  if (!typed) return null;
  const phone = readPhone(typed, country);
  if (!phone) throw invalidField("phone", "Enter a whole phone number, like +49 30 901820");
  return phone;
}
