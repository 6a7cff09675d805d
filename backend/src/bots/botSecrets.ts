import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { BotRow } from "../db/tables/bots";
import { keyedDigest } from "../platform/secrets";
import type { Settings } from "../platform/settings";
import { MessengerFault, type Webhook } from "./messengers/Messenger";

const cipherName = "aes-256-gcm";
const nonceBytes = 12;
const authTagLength = 16;

function derivedKey({ secretKey }: Settings, purpose: string, value: string): Buffer {
  return Buffer.from(keyedDigest(secretKey, purpose, value), "base64url");
}

/** Each studio has a key of its own, so a sealed token opens in no other studio's row. */
export function sealToken(settings: Settings, studioId: string, token: string): string {
  const nonce = randomBytes(nonceBytes);
  const cipher = createCipheriv(cipherName, derivedKey(settings, "bot token", studioId), nonce, {
    authTagLength,
  });
  return Buffer.concat([nonce, cipher.update(token), cipher.final(), cipher.getAuthTag()]).toString(
    "base64url",
  );
}

export function unsealToken(settings: Settings, { studioId, sealedToken }: BotRow): string {
  const sealed = Buffer.from(sealedToken, "base64url");
  const key = derivedKey(settings, "bot token", studioId);
  try {
    const decipher = createDecipheriv(cipherName, key, sealed.subarray(0, nonceBytes), { authTagLength });
    decipher.setAuthTag(sealed.subarray(-authTagLength));
    return Buffer.concat([
      decipher.update(sealed.subarray(nonceBytes, -authTagLength)),
      decipher.final(),
    ]).toString();
  } catch {
    // SECRET_KEY has changed, and only pasting the token again mends that.
    throw new MessengerFault("token_revoked");
  }
}

/** The same token always gives the same webhook, so a repeated request to connect changes nothing. */
export function hookFor(settings: Settings, studioId: string, token: string): string {
  return derivedKey(settings, "bot hook", `${studioId} ${token}`).toString("hex", 0, 16);
}

export function webhookOf(
  settings: Settings,
  { platform, hook }: Pick<BotRow, "platform" | "hook">,
): Webhook {
  return {
    url: `${settings.publicUrl}/webhooks/${platform}/${hook}`,
    // VK takes 50 characters at most.
    secret: derivedKey(settings, "bot webhook", hook).toString("hex", 0, 24),
  };
}
