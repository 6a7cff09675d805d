import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../theme";
import { keepToastsAbove } from "./overlays/overlayState";
import { tabBarHeight } from "./useLayout";

export function PageFooter({ hasTabBar, children }: { hasTabBar: boolean; children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  const clearance = height + (hasTabBar ? tabBarHeight : 0);
  useEffect(() => (isFocused ? keepToastsAbove(clearance) : undefined), [isFocused, clearance]);
  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingVertical: space.snug,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
});
