import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android tells only afterwards.
const moment = Platform.OS === "ios" ? "Will" : "Did";

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
