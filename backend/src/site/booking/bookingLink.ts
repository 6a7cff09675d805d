import type { StudioContext } from "../../db/studioContext";
import { keyedDigest } from "../../platform/secrets";
import { homeOf } from "../web/enterSite";

/** It names the holder too, so that unlinking a card ends the links that its old holder was sent. */
export function bookingKey({ runtime }: StudioContext, bookingId: string, userId: string): string {
  return keyedDigest(runtime.settings.secretKey, "booking link", `${bookingId} ${userId}`);
}

/** Opens this one booking, with no sign-in. */
export function bookingPath(context: StudioContext, bookingId: string, userId: string): string {
  return `${homeOf(context.studio)}/booking/${bookingId}/${bookingKey(context, bookingId, userId)}`;
}
