import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../components/layout";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { ServiceStripe } from "../../services/ServiceStripe";
import { palette } from "../../theme";
import { clockText, type CrowdEntry } from "./planDays";
import { tileStyle, type TileProps } from "./tile";

const linesInAnHour = 5;

export function CrowdTile({ entry, onOpen, ...shape }: TileProps<CrowdEntry>): ReactNode {
  const { sessions, shownApart, date, from } = entry;
  const fitting = sessions.length > linesInAnHour ? linesInAnHour - 1 : linesInAnHour;
  const named = shownApart > 0 ? [] : sessions.slice(0, fitting);
  const more = sessions.length - shownApart - named.length;
  return (
    <Tappable
      spoken={`Show all ${sessions.length} from ${clockText(from)} on ${dayText(date)}`}
      onPress={() => onOpen(entry)}
      style={[tileStyle(shape), styles.crowd, named.length === 0 && styles.countOnly]}
    >
      {named.map(({ session, from: start }) => (
        <Row key={session.id} gap="hair">
          <ServiceStripe colour={session.colour} />
          <Text kind="tiny" ink="text" numberOfLines={1}>
            {clockText(start)} {session.serviceName}
          </Text>
        </Row>
      ))}
      {more > 0 && (
        <Text kind="label" ink="navy">
          {shape.isNarrow ? `+${more}` : `+${more} more`}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  crowd: { gap: 3, borderColor: palette.navyTint, backgroundColor: palette.navyWash },
  countOnly: { alignItems: "center", justifyContent: "center" },
});
