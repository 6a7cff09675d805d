import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from "react-native";
import { corner, space } from "../../theme";
import type { Entry } from "./planDays";

export interface TileShape {
  /** About a seventh of a phone's width. */
  isNarrow: boolean;
  /** On a timeline, where its length sets its height. */
  isToScale?: boolean;
}

export interface TileProps<Shown extends Entry = Entry> extends TileShape {
  entry: Shown;
  onOpen(entry: Entry): void;
}

export interface TileTextProps {
  lines?: 1 | 2;
  style: StyleProp<TextStyle>;
  children: ReactNode;
}

export interface TileLinesProps {
  lines: { text: string; style: StyleProp<TextStyle> }[];
}

export interface TileBoxProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function tileStyle({ isNarrow, isToScale }: TileShape): StyleProp<ViewStyle> {
  return [styles.tile, isNarrow && styles.narrow, isToScale && styles.toScale];
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.small,
    borderWidth: 1,
  },
  narrow: { flexGrow: 1, paddingLeft: 3, paddingRight: 1 },
  toScale: { flex: 1, minHeight: 0, overflow: "hidden" },
});
