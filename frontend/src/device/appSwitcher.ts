import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const fullBlur = 1;

/** Keeps the screen out of the system's list of recent apps. Returns the function that lets it show again. */
export function hideFromAppSwitcher(): () => void {
  if (Platform.OS === "ios") {
    void ScreenCapture.enableAppSwitcherProtectionAsync(fullBlur);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // On Android one flag covers both that list and screenshots.
  void ScreenCapture.preventScreenCaptureAsync();
  return () => void ScreenCapture.allowScreenCaptureAsync();
}
