import type { Service } from "../services/routes";

/** A service that names nobody is offered by all staff. */
export function isOfferedBy({ staffIds }: Pick<Service, "staffIds">, staffId: string): boolean {
  return staffIds.length === 0 || staffIds.includes(staffId);
}
