import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../theme";
import { useLayout } from "./useLayout";

interface StackProps extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = "snug", grow, style, ...rest }: StackProps): ReactNode {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = "tight",
  grow,
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        gaps[gap],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/** Equal columns on wide screens, stacked on phones unless `always` is set. */
export function SideBySide({ children, always }: { children: ReactNode; always?: boolean }): ReactNode {
  const isSplit = !useLayout().isPhone || always;
  return (
    <View style={[gaps[always ? "snug" : "base"], isSplit && styles.split]}>
      {Children.map(children, (child) => child && <View style={isSplit && styles.grow}>{child}</View>)}
    </View>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  split: { flexDirection: "row", alignItems: "flex-start" },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
