import { keyedDigest } from "../../platform/secrets";
import type { Site } from "../web/enterSite";

/** It names the holder too, so that unlinking a card ends the links that its old holder was sent. */
export function bookingKey({ runtime }: Site, bookingId: string, userId: string): string {
  return keyedDigest(runtime.settings.secretKey, "booking link", `${bookingId} ${userId}`);
}

/** Opens this one booking, with no sign-in. */
export function bookingPath(site: Site, bookingId: string, userId: string): string {
  return `${site.home}/booking/${bookingId}/${bookingKey(site, bookingId, userId)}`;
}
