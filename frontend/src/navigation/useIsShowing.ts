import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";
import { afterPaint } from "../components/afterPaint";

/** As `useIsFocused`, but it follows only once the change of screen is painted, and so never delays it. */
export function useIsShowing(): boolean {
  const navigation = useNavigation();
  const [isShowing, setIsShowing] = useState(navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      function follow(): void {
        afterPaint(() => startTransition(() => setIsShowing(navigation.isFocused())));
      }
      follow();
      return follow;
    }, [navigation]),
  );
  return isShowing;
}
