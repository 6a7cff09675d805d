import { useIsFocused, useNavigationState } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { IsTopLevel } from "../src/components/PageHeader";
import { useLayout } from "../src/components/useLayout";
import { goHome } from "../src/navigation/goTo";
import { tabNames, type ScreenEntry } from "../src/navigation/screenEntry";
import { useMembership } from "../src/store/hooks";
import { NoStudioScreen } from "../src/studios/NoStudioScreen";
import { CrashGuard } from "./CrashGuard";
import { useMenu } from "./menu";

/** A tab, or an item of the side menu with no other page beneath it. */
function useIsTopLevel({ name }: ScreenEntry): boolean {
  const { hasSidebar } = useLayout();
  const isInMenu = useMenu().some(({ items }) => items.some(({ screen }) => screen === name));
  const isFirstPage = useNavigationState(({ routes }) => routes[1]?.name === name);
  return tabNames.includes(name) || (hasSidebar && isInMenu && isFirstPage);
}

export function ScreenFrame({ entry }: { entry: ScreenEntry }): ReactNode {
  const membership = useMembership();
  const isTopLevel = useIsTopLevel(entry);
  // A browser would let the keyboard reach the screens underneath.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const Screen = membership || entry.worksWithoutStudio ? entry.component : NoStudioScreen;
  // Nothing typed or chosen for one studio carries over to the next.
  const studioKey = entry.worksWithoutStudio ? undefined : membership?.studio.id;
  const screen = useMemo(() => <Screen key={studioKey} />, [Screen, studioKey]);
  return (
    <View style={[styles.screen, isHidden && styles.hidden]}>
      <IsTopLevel value={isTopLevel}>
        <CrashGuard onLeave={goHome}>{screen}</CrashGuard>
      </IsTopLevel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { display: "none" },
});
