import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** "+4930901820" is "+49 30 901820". */
export function phoneText(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
