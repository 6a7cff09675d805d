import type { FamilyMember } from "./routes";

/**
 * Leaves archived cards out. One stays while "Is this you?" is open, and so does the holder's own when no card is
 * live: booking it is refused with the reason, where "Me" beside it could make a new card.
 */
export function cardsToOffer(family: FamilyMember[]): FamilyMember[] {
  const hasLiveCard = family.some(({ archived }) => !archived);
  return family.filter(({ archived, isOwn, isUnsure }) => !archived || isUnsure || (isOwn && !hasLiveCard));
}
