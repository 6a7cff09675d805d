import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../components/layout";
import { Text, textKinds } from "../../components/Text";
import { ServiceStripe } from "../../services/ServiceStripe";
import { palette } from "../../theme";
import { clockText, type CrowdEntry } from "./planDays";
import { coverWarning } from "./SessionTile";
import { tileStyle, type TileProps } from "./tile";
import { TileBox, TileButton, TileText } from "./TileParts";

const linesInAnHour = 5;

export function CrowdTile({ entry, onOpen, ...shape }: TileProps<CrowdEntry>): ReactNode {
  const { sessions, shownApart, date, from } = entry;
  const fitting = sessions.length > linesInAnHour ? linesInAnHour - 1 : linesInAnHour;
  const named = shownApart > 0 ? [] : sessions.slice(0, fitting);
  const more = sessions.length - shownApart - named.length;
  const uncovered = sessions.slice(shownApart).filter(({ session }) => session.needsCover);
  const warning = uncovered.length > 0 ? `, ${uncovered.length} to cover` : "";
  return (
    <TileButton
      spoken={`Show all ${sessions.length} from ${clockText(from)} on ${dayText(date)}${warning}`}
      onPress={() => onOpen(entry)}
      style={[tileStyle(shape), styles.crowd, named.length === 0 && styles.countOnly]}
    >
      {named.map(({ session, from: start }) => (
        <Row key={session.id} gap="hair">
          <ServiceStripe colour={session.colour} />
          {session.needsCover && coverWarning}
          <Text kind="tiny" ink="text" numberOfLines={1}>
            {clockText(start)} {session.serviceName}
          </Text>
        </Row>
      ))}
      {more > 0 && (
        <TileBox style={styles.lastLine}>
          {uncovered.some((other) => !named.includes(other)) && coverWarning}
          <TileText style={styles.more}>{shape.isNarrow ? `+${more}` : `+${more} more`}</TileText>
        </TileBox>
      )}
    </TileButton>
  );
}

const styles = StyleSheet.create({
  crowd: { gap: 3, borderColor: palette.navyTint, backgroundColor: palette.navyWash },
  lastLine: { flexDirection: "row", alignItems: "center" },
  more: { ...textKinds.label, color: palette.navy },
  countOnly: { alignItems: "center", justifyContent: "center" },
});
