import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { textKinds } from "../../components/Text";
import { font, minTarget, palette, space } from "../../theme";
import { CrowdTile } from "./CrowdTile";
import { clockText, type FreeEntry } from "./planDays";
import { SessionTile } from "./SessionTile";
import { tileStyle, type TileProps } from "./tile";
import { TileButton, TileText } from "./TileParts";

function FreeTile({ entry, onOpen, ...shape }: TileProps<FreeEntry>): ReactNode {
  const { date, from, to } = entry;
  return (
    <TileButton
      spoken={`Free, ${dayText(date)}, ${clockText(from)} to ${clockText(to)}`}
      onPress={() => onOpen(entry)}
      style={[tileStyle(shape), styles.free, shape.isToScale && styles.oneLine]}
    >
      <Icon name="plus" size={14} ink="action" />
      <TileText lines={2} style={styles.time}>
        {to - from > 60 ? `${clockText(from)}–\n${clockText(to)}` : clockText(from)}
      </TileText>
    </TileButton>
  );
}

export function EntryTile({ entry, ...tile }: TileProps): ReactNode {
  switch (entry.kind) {
    case "session":
      return <SessionTile entry={entry} {...tile} />;
    case "crowd":
      return <CrowdTile entry={entry} {...tile} />;
    case "free":
      return <FreeTile entry={entry} {...tile} />;
    case "shut":
      return <View style={[tileStyle(tile), styles.shut]} />;
  }
}

const styles = StyleSheet.create({
  free: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderStyle: "dashed",
    borderColor: palette.navyTint,
  },
  oneLine: { flexDirection: "row", gap: space.hair, paddingVertical: 0 },
  time: { ...textKinds.tiny, fontFamily: font.regular, color: palette.textFaint, textAlign: "center" },
  shut: {
    flexGrow: 1,
    minHeight: minTarget,
    borderColor: palette.navyWash,
    backgroundColor: palette.navyWash,
  },
});
