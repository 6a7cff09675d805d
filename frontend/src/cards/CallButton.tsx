import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { showToast } from "../components/overlays/overlayState";
import { phoneText } from "./phoneText";

interface CallButtonProps {
  name: string;
  phone: string | null;
  /** With the word "Call" beside the icon. */
  worded?: boolean;
}

export async function startCall(phone: string): Promise<void> {
  try {
    await openURL(`tel:${phone}`);
  } catch {
    // A tablet has no dialler.
    showToast(`The call did not start. The number is ${phoneText(phone)}.`, { tone: "neutral" });
  }
}

export function CallButton({ name, phone, worded }: CallButtonProps): ReactNode {
  if (!phone) return null;
  const call = { icon: "phone", spoken: `Call ${name}`, onPress: () => startCall(phone) } as const;
  return worded ? (
    <Button {...call} label="Call" kind="secondary" small />
  ) : (
    <IconButton {...call} ink="action" />
  );
}
