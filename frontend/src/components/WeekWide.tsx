import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { minTarget } from "../theme";

export const weekWidth = 7 * minTarget;

/** Room for seven full targets in a line. On a small phone it reaches into the padding of its card or sheet. */
export function WeekWide({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.week, style]} />;
}

const styles = StyleSheet.create({
  week: { width: "100%", minWidth: weekWidth, alignSelf: "center" },
});
