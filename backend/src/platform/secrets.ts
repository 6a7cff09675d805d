import { createHmac, hash, randomBytes } from "node:crypto";

/** 256 random bits, safe in URLs and in messengers' deep links. */
export function randomSecret(): string {
  return randomBytes(32).toString("base64url");
}

export function digest(value: string | Buffer): string {
  return hash("sha256", value, "base64url");
}

/** For values that are short enough to guess, and for links that must not be forged. */
export function keyedDigest(secretKey: string, purpose: string, value: string): string {
  return createHmac("sha256", secretKey).update(`${purpose}\n${value}`).digest("base64url");
}
