import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioContext } from "../db/studioContext";
import { trainerScope, type Actor } from "../platform/actor";

/** Whose records a request is about, or null for everyone's. To a trainer, colleagues are not found. */
export function staffScope({ words }: StudioContext, actor: Actor | null, askedId?: string): string | null {
  const ownId = actor && trainerScope(actor);
  if (ownId && askedId && askedId !== ownId) throw new Refusal("not_found", { what: words.trainer });
  return askedId ?? ownId;
}
