import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export const pagePresentation: NativeStackNavigationOptions["presentation"] = "card";

/** A screen that others can cover. A phone hides a covered one by itself. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.screen}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
