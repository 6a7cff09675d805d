import { pushPayload } from "@studiolo/contract/push";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import type { DeviceNotifications, NotificationConsent } from "./notificationsApi";

const channelId = "notices";

Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    // The open app raises its own banner for a push, so the system's would be a second one.
    const isOwn = !(trigger && "type" in trigger && trigger.type === "push");
    return { shouldShowBanner: isOwn, shouldShowList: isOwn, shouldPlaySound: isOwn, shouldSetBadge: false };
  },
});

/** Android shows neither the permission prompt nor a banner without a channel. iOS ignores it. */
async function ensureChannel(): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(channelId, { name: "Studio news", importance });
}

function consentOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationConsent {
  if (granted) return "granted";
  return canAskAgain ? "undecided" : "denied";
}

export const notifications: DeviceNotifications = {
  consent: async () => consentOf(await Notifications.getPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async askConsent() {
    await ensureChannel();
    return consentOf(await Notifications.requestPermissionsAsync());
  },

  async show(payload) {
    if ((await notifications.consent()) !== "granted") return false;
    const { noticeId, title, body } = payload;
    // The system has shown a push that came while the app was away.
    const presented = await Notifications.getPresentedNotificationsAsync();
    if (presented.some(({ request }) => request.content.data?.noticeId === noticeId)) return true;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: noticeId,
      content: { title, body, data: { ...payload } },
      trigger: { channelId },
    });
    return true;
  },

  onTap(handler) {
    function report(response: Notifications.NotificationResponse | null): void {
      const { data: payload } = pushPayload.safeParse(response?.notification.request.content.data);
      if (!payload) return;
      Notifications.clearLastNotificationResponse();
      handler(payload);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
