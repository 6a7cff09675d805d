import { invalidField } from "@studiolo/contract/Refusal";
import { isSupportedCountry } from "libphonenumber-js/max";

const currencies = new Set(Intl.supportedValuesOf("currency"));

export function checkRegion({ currency, country }: { currency?: string; country?: string }): void {
  if (currency && !currencies.has(currency))
    throw invalidField("currency", `${currency} is not a currency code`);
  if (country && !isSupportedCountry(country))
    throw invalidField("country", `${country} is not a country code`);
}
