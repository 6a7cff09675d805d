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
import { linking } from "./linking";
import { Navigators } from "./Navigators";
import { SideMenu } from "./SideMenu";

function BackgroundWork(): ReactNode {
  return (
    <>
      <NoticeListener />
      <QuickActions />
      <CalendarKeeper />
      <CopyKeeper />
    </>
  );
}

// Made once, so that a redraw of the shell spares the screens.
const content = (
  <>
    <OfflineBanner />
    <Navigators />
  </>
);

export function Shell(): ReactNode {
  const { serverUrl } = useAppServices();
  const { hasSidebar } = useLayout();
  const [isReady, setIsReady] = useState(false);
  const links = useMemo(() => linking(serverUrl), [serverUrl]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={links}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · Studiolo` : "Studiolo"),
      }}
      onReady={() => setIsReady(true)}
    >
      <SafeAreaView edges={["top", "left", "right"]} style={styles.shell}>
        {hasSidebar && <SideMenu />}
        <View style={styles.content}>{content}</View>
      </SafeAreaView>
      {isReady && <BackgroundWork />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  content: { flex: 1, minWidth: 0 },
});
