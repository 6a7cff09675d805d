import { createContext, useContext, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Privacy } from "./Veil";

/** The lock's screen for a modal to draw, while the app is locked. */
export const ModalLock = createContext<ReactNode>(null);

/** While the app is locked, its children keep their state but cannot be seen, heard or reached. */
export function Lockable({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useContext(Privacy) === "locked";
  return (
    <View collapsable={false} aria-hidden={isLocked} style={[styles.whole, isLocked && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  // A browser's keyboard would reach transparent controls; a phone would drop the native screens if not displayed.
  hidden: Platform.select({ web: { display: "none" }, default: { opacity: 0, pointerEvents: "none" } }),
});
