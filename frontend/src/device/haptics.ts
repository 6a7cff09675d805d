import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function lightTap(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
