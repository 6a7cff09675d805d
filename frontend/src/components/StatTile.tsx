import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space, tones, type Tone } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  isChosen?: boolean;
  /** Opens the lines behind the figure. */
  onPress?(): unknown;
}

export function StatTile({
  label,
  value,
  detail,
  tone = "action",
  isChosen,
  onPress,
}: StatTileProps): ReactNode {
  const style = [styles.tile, isChosen && styles.chosen];
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: tone === "action" ? palette.cyan : tones[tone].ink }]} />
      <Text kind="caps">{label}</Text>
      <Text kind="title" ink="text">
        {value}
      </Text>
      {detail !== undefined && <Text kind="detail">{detail}</Text>}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      spoken={[label, value, detail].filter(Boolean).join(", ")}
      isChosen={isChosen}
      onPress={onPress}
      style={style}
    >
      {content}
    </Tappable>
  );
}

/** Two tiles to a line on phones, and all on one where they fit. */
export function StatTiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.snug },
  tile: {
    flexGrow: 1,
    flexBasis: 136,
    gap: 2,
    overflow: "hidden",
    padding: space.snug,
    paddingLeft: space.base,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.actionTint },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
});
