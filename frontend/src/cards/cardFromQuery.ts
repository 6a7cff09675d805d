import type { NewClient } from "@studiolo/contract/clients/routes";

/** A new card's form, started with the name or number that the search did not find. */
export function cardFromQuery(query: string): NewClient {
  const typed = query.trim();
  const isNumber = /^[+(\d]/.test(typed);
  return { name: isNumber ? "" : typed, phone: isNumber ? typed : null, email: null, note: "" };
}
