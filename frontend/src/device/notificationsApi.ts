import type { PushPayload } from "@studiolo/contract/push";

/** After `denied`, only the system's settings can allow notifications. */
export type NotificationConsent = "granted" | "undecided" | "denied";

export interface DeviceNotifications {
  consent(): Promise<NotificationConsent>;
  askConsent(): Promise<NotificationConsent>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
  /** Resolves to false where the system will show nothing. */
  show(payload: PushPayload): Promise<boolean>;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onTap(handler: (payload: PushPayload) => void): () => void;
  dismissAll(): Promise<void>;
}
