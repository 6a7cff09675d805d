import type { CardDetails } from "@studiolo/contract/clients/card";

export const nextHolderWarning =
  "If the card's e-mail belongs to another account, that account may get the card at once.";

export function unlinkedText({ isLinked, email }: CardDetails): string {
  return isLinked ? `Unlinked. The account of ${email} now holds the card.` : "Card unlinked";
}
