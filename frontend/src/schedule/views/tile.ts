import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { corner, space } from "../../theme";
import type { Entry } from "./planDays";

export interface TileProps<Shown extends Entry = Entry> {
  entry: Shown;
  /** About a seventh of a phone's width. */
  isNarrow: boolean;
  onOpen(entry: Entry): void;
}

export function tileStyle(isNarrow: boolean): StyleProp<ViewStyle> {
  return [styles.tile, isNarrow && styles.narrow];
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: "stretch",
    minWidth: 0,
    overflow: "hidden",
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.small,
    borderWidth: 1,
  },
  narrow: { paddingLeft: 3, paddingRight: 1 },
});
