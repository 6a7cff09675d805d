import { useEffect, type ReactNode } from "react";
import { showToast } from "../components/overlays/overlayState";
import { useAppServices } from "../device/services";
import { useSavePushToken } from "./api";

/** Registers this device for push, and shows what arrives. */
export function NoticeListener(): ReactNode {
  const { push } = useAppServices();
  const savePushToken = useSavePushToken();

  useEffect(() => {
    // The next start tries again.
    push
      ?.register()
      .then((token) => (token ? savePushToken({ token }) : null))
      .catch(() => undefined);
    return push?.onReceive(({ title, body }) => showToast(`${title}: ${body}`, { tone: "neutral" }));
  }, [push, savePushToken]);

  return null;
}
