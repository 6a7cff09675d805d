import { showToast } from "../components/overlays/overlayState";
import { goTo } from "../navigation/goTo";

export function announceRequest(): void {
  showToast("Request sent to the managers", { action: { label: "View", onPress: () => goTo("Requests") } });
}
