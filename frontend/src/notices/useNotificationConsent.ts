import { useEffect, useState } from "react";
import { notifications } from "../device/notifications";
import type { NotificationConsent } from "../device/notificationsApi";
import { useIsInFront } from "../device/useIsInFront";

/** The system's permission, read again whenever the person comes back from the system's settings. */
export function useNotificationConsent(): { consent: NotificationConsent | undefined; ask(): Promise<void> } {
  const [consent, setConsent] = useState<NotificationConsent>();
  const isInFront = useIsInFront();
  useEffect(() => {
    if (isInFront) void notifications.consent().then(setConsent);
  }, [isInFront]);
  return { consent, ask: () => notifications.askConsent().then(setConsent) };
}
