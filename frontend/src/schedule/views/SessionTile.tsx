import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { bookedText } from "../../sessions/sessionWording";
import { font, serviceColour, space } from "../../theme";
import { clockText, type SessionEntry } from "./planDays";
import { tileStyle, type TileProps } from "./tile";

/** From these lengths, a tile on a timeline has room for who it is with, and for a second line of its name. */
const roomFromMin = { person: 40, longName: 55 };

/** The first word and the rest. Left to wrap in so narrow a tile, a name would break inside its words. */
function inTwoLines(name: string): string[] {
  return name.split(/ (.+)/, 2);
}

function Places({ session }: Pick<SessionEntry, "session">): ReactNode {
  const { isAppointment, needsCover, capacity, freePlaces } = session;
  const count = !isAppointment && (
    <Text kind="tiny" ink={needsCover ? "danger" : undefined} numberOfLines={1}>
      {`${capacity - freePlaces}/${capacity}`}
    </Text>
  );
  if (!needsCover) return count;
  return (
    <Row gap="none" style={styles.places}>
      <Icon name="alert-triangle" size={11} ink="danger" />
      {count}
    </Row>
  );
}

export function SessionTile({ entry, isNarrow, isToScale, onOpen }: TileProps<SessionEntry>): ReactNode {
  const { session, date, from, to } = entry;
  const { serviceName, trainerName, clientName, needsCover } = session;
  const { edge, fill } = serviceColour(session.colour);
  const spoken = [
    serviceName,
    dayText(date),
    clockText(from),
    trainerName,
    clientName ?? bookedText(session),
  ];
  const hasRoom = !isToScale || to - from >= roomFromMin.person;
  const time = (
    <Text kind="tiny" style={styles.time}>
      {clockText(from)}
    </Text>
  );

  return (
    <Tappable
      spoken={[...spoken, ...(needsCover ? ["needs cover"] : [])].join(", ")}
      testID="session-tile"
      onPress={() => onOpen(entry)}
      style={[tileStyle({ isNarrow, isToScale }), { borderColor: edge, backgroundColor: fill }]}
    >
      {isNarrow ? (
        time
      ) : (
        <Row spread gap="hair" style={styles.top}>
          {time}
          <Places session={session} />
        </Row>
      )}
      {(isNarrow && !isToScale ? inTwoLines(serviceName) : [serviceName]).map((line, index) => (
        <Text
          key={index}
          kind={isNarrow ? "tiny" : "label"}
          ink="text"
          numberOfLines={isNarrow || to - from < roomFromMin.longName ? 1 : 2}
          style={[styles.name, isNarrow && styles.narrowName]}
        >
          {line}
        </Text>
      ))}
      {hasRoom && (
        <Text kind="tiny" numberOfLines={1} style={styles.person}>
          {isNarrow
            ? (clientName ?? trainerName).split(" ")[0]
            : [clientName, trainerName].filter(Boolean).join(" · ")}
        </Text>
      )}
      {hasRoom && isNarrow && <Places session={session} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: { flexShrink: 0 },
  time: { flexShrink: 0 },
  places: { flexShrink: 1, gap: space.hair / 2 },
  name: { flexShrink: 0, fontFamily: font.bold },
  narrowName: { letterSpacing: -0.2 },
  person: { flexShrink: 0, fontFamily: font.regular },
});
