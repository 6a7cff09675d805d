import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../src/components/useLayout";
import { useAnnounceSwitch } from "../src/navigation/afterSwitch";
import { tabNames, type ScreenEntry } from "../src/navigation/screenEntry";
import { useMembership } from "../src/store/hooks";
import { SwitcherButton } from "../src/studios/SwitcherButton";
import { palette, space } from "../src/theme";
import { Coverable, pagePresentation } from "./Coverable";
import { NoticesBell } from "./NoticesBell";
import { ScreenFrame } from "./ScreenFrame";
import { screens } from "./screens";
import { TabBar } from "./TabBar";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const withoutHeader = { headerShown: false };

function useRoleScreens(): ScreenEntry[] {
  const role = useMembership()?.role ?? "client";
  return screens.filter(({ roles }) => roles.includes(role));
}

/** A link to another record reuses the open page, and nothing typed or opened there may carry over. */
function recordOf({ path }: ScreenEntry, params: object = {}): string {
  return Object.entries(params)
    .filter(([name]) => path.includes(`:${name}`))
    .join();
}

function TopBar(): ReactNode {
  const { hasSidebar, gutter } = useLayout();
  if (hasSidebar) return null;
  return (
    <View role="banner" style={[styles.topBar, { paddingHorizontal: gutter }]}>
      <SwitcherButton />
      <NoticesBell />
    </View>
  );
}

function Tabs(): ReactNode {
  const available = useRoleScreens();
  const tabs = tabNames.flatMap((name) => available.filter((entry) => entry.name === name));
  return (
    <Coverable>
      <TopBar />
      <Tab.Navigator
        backBehavior="history"
        screenOptions={withoutHeader}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map((entry) => (
          <Tab.Screen key={entry.name} name={entry.name}>
            {() => <ScreenFrame entry={entry} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </Coverable>
  );
}

/** The tabs, with every other screen of the active role stacked above them. */
export function Navigators(): ReactNode {
  useAnnounceSwitch();
  const pages = useRoleScreens().filter(({ name }) => !tabNames.includes(name));
  return (
    <Stack.Navigator screenOptions={withoutHeader}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Group screenOptions={{ presentation: pagePresentation }}>
        {pages.map((entry) => (
          <Stack.Screen key={entry.name} name={entry.name}>
            {({ route }) => <ScreenFrame key={recordOf(entry, route.params)} entry={entry} />}
          </Stack.Screen>
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.tight,
    paddingVertical: space.hair,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
});
