import type { Membership } from "@studiolo/contract/auth/routes";
import { vocabulary } from "@studiolo/contract/vocabulary";

export function seatName({ role, isOwner, studio }: Pick<Membership, "role" | "isOwner" | "studio">): string {
  const words = vocabulary[studio.field];
  return { manager: isOwner ? "Owner" : "Manager", trainer: words.Trainer, client: words.Client }[role];
}
