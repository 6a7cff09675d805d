import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";
import { afterPaint } from "../components/afterPaint";

/** As `useIsFocused`, but it asks for a redraw only once the change of screen is painted. */
export function useIsShowing(): boolean {
  const navigation = useNavigation();
  const [, redrawAs] = useState(navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      function follow(): void {
        afterPaint(() => startTransition(() => redrawAs(navigation.isFocused())));
      }
      follow();
      return follow;
    }, [navigation]),
  );
  return navigation.isFocused();
}
