import type { EndingPass, FoundClient } from "@studiolo/contract/clients/search";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { dateText, dayText } from "@studiolo/contract/wording";

export function endingPassText(pass: EndingPass): string {
  return `${visitsLeftText(pass)}, until ${dayText(pass.expiresAt)}`;
}

/** Why a filter lists the card, or why a trainer cannot open it. */
export function remarkOn({ nameOnly, endingPass, lastVisit, archived }: FoundClient): string | undefined {
  if (nameOnly) return "Has not booked with you yet";
  if (endingPass) return endingPassText(endingPass);
  if (lastVisit !== undefined) return lastVisit ? `Last visit ${dateText(lastVisit)}` : "No visit yet";
  return archived ? "Archived" : undefined;
}
