import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { palette } from "../../theme";
import { CrowdTile } from "./CrowdTile";
import { clockText, type FreeEntry } from "./planDays";
import { SessionTile } from "./SessionTile";
import { tileStyle, type TileProps } from "./tile";

function FreeTile({ entry, isNarrow, onOpen }: TileProps<FreeEntry>): ReactNode {
  const { date, from, to } = entry;
  return (
    <Tappable
      spoken={`Free, ${dayText(date)}, ${clockText(from)} to ${clockText(to)}`}
      onPress={() => onOpen(entry)}
      style={[tileStyle(isNarrow), styles.free]}
    >
      <Icon name="plus" size={14} ink="action" />
      <Text kind="tiny" ink="faint" align="center">
        {to - from > 60 ? `${clockText(from)}\n${clockText(to)}` : clockText(from)}
      </Text>
    </Tappable>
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
      return <View style={[tileStyle(tile.isNarrow), styles.shut]} />;
  }
}

const styles = StyleSheet.create({
  free: {
    alignItems: "center",
    justifyContent: "center",
    borderStyle: "dashed",
    borderColor: palette.navyTint,
  },
  shut: { minHeight: 44, borderColor: palette.navyWash, backgroundColor: palette.navyWash },
});
