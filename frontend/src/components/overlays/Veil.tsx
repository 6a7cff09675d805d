import { createContext, useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../theme";
import { Mark } from "../Mark";

/** What the lock lets be seen. `veiled` is an app that is not in front, as the app switcher shows it. */
export const Privacy = createContext<"open" | "veiled" | "locked">("open");

/** Covers its parent while the app is veiled. */
export function Veil(): ReactNode {
  if (useContext(Privacy) !== "veiled") return null;
  return (
    <View testID="veil" style={[StyleSheet.absoluteFill, styles.veil]}>
      <Mark onNavy />
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { alignItems: "center", justifyContent: "center", backgroundColor: palette.navyDeep },
});
