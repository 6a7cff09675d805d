import { NavigationContainer } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { CalendarKeeper } from "../src/calendar/CalendarKeeper";
import { useLayout } from "../src/components/useLayout";
import { useAppServices } from "../src/device/services";
import { navigationRef } from "../src/navigation/goTo";
import { NoticeListener } from "../src/notices/NoticeListener";
import { CopyKeeper } from "../src/offline/CopyKeeper";
import { OfflineBanner } from "../src/offline/OfflineBanner";
import { QuickActions } from "../src/shortcuts/QuickActions";
import { navigationTheme } from "../src/theme";
import { openScreens } from "./currentMenuItem";
import { linking } from "./linking";
import { Navigators } from "./Navigators";
import { SideMenu } from "./SideMenu";

// These elements are made once, so that a change of the current screen redraws the side menu alone.
const content = (
  <>
    <OfflineBanner />
    <Navigators />
  </>
);
const backgroundWork = (
  <>
    <NoticeListener />
    <QuickActions />
    <CalendarKeeper />
    <CopyKeeper />
  </>
);

export function Shell(): ReactNode {
  const { serverUrl } = useAppServices();
  const { hasSidebar } = useLayout();
  const [trail, setTrail] = useState<string[]>([]);
  const links = useMemo(() => linking(serverUrl), [serverUrl]);
  const followRoute = (): void => setTrail(openScreens());

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={links}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Studiolo` : "Studiolo"),
      }}
      onReady={followRoute}
      onStateChange={followRoute}
    >
      <SafeAreaView edges={["top", "left", "right"]} style={styles.shell}>
        {hasSidebar && <SideMenu trail={trail} />}
        <View style={styles.content}>{content}</View>
      </SafeAreaView>
      {trail.length > 0 && backgroundWork}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  content: { flex: 1, minWidth: 0 },
});
