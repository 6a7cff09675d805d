import { useIsFocused } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { goHome } from "../src/navigation/goTo";
import type { ScreenEntry } from "../src/navigation/screenEntry";
import { useMembership } from "../src/store/hooks";
import { NoStudioScreen } from "../src/studios/NoStudioScreen";
import { CrashGuard } from "./CrashGuard";

export function ScreenFrame({ entry }: { entry: ScreenEntry }): ReactNode {
  const membership = useMembership();
  // A browser would let the keyboard reach the screens underneath.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const Screen = membership || entry.worksWithoutStudio ? entry.component : NoStudioScreen;
  // Nothing typed or chosen for one studio carries over to the next.
  const studioKey = entry.worksWithoutStudio ? undefined : membership?.studio.id;
  const screen = useMemo(() => <Screen key={studioKey} />, [Screen, studioKey]);
  return (
    <View style={[styles.screen, isHidden && styles.hidden]}>
      <CrashGuard onLeave={goHome}>{screen}</CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { display: "none" },
});
