import { keyedDigest } from "../platform/secrets";
import type { Settings } from "../platform/settings";

export function enquiryKey({ secretKey }: Settings, conversationId: string): string {
  return keyedDigest(secretKey, "enquiry link", conversationId);
}

/** Opens this one thread on the website, with no sign-in. */
export function enquiryLink(settings: Settings, slug: string, conversationId: string): string {
  return `${settings.publicUrl}/s/${slug}/enquiry/${conversationId}/${enquiryKey(settings, conversationId)}`;
}
