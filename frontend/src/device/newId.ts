import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Phones have no global `crypto`, so uuid is handed its random bytes. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
