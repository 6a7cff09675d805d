import type { PushPayload } from "@studiolo/contract/push";
import type { DeviceNotifications, NotificationConsent } from "./notificationsApi";

const tapHandlers = new Set<(payload: PushPayload) => void>();
const shown = new Set<Notification>();

function presentConsent(): NotificationConsent {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undecided" : Notification.permission;
}

function raise(payload: PushPayload): void {
  const banner = new Notification(payload.title, { body: payload.body, tag: payload.noticeId });
  shown.add(banner);
  banner.onclose = () => shown.delete(banner);
  banner.onclick = () => {
    window.focus();
    banner.close();
    tapHandlers.forEach((handler) => handler(payload));
  };
}

export const notifications: DeviceNotifications = {
  consent: async () => presentConsent(),
  dismissAll: async () => shown.forEach((banner) => banner.close()),

  async askConsent() {
    if (presentConsent() === "undecided") await Notification.requestPermission();
    return presentConsent();
  },

  async show(payload) {
    if (presentConsent() !== "granted") return false;
    try {
      raise(payload);
      return true;
    } catch {
      // Browsers on phones let only a service worker raise one.
      return false;
    }
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
