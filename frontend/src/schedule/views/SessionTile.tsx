import { serviceColourCount } from "@studiolo/contract/tokens";
import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout";
import { textKinds } from "../../components/Text";
import { bookedText } from "../../sessions/sessionWording";
import { font, palette, serviceColour, space } from "../../theme";
import { clockText, type SessionEntry } from "./planDays";
import { tileStyle, type TileProps } from "./tile";
import { TileButton, TileText } from "./TileParts";

/** From these lengths, a tile on a timeline has room for who it is with, and for a second line of its name. */
const roomFromMin = { person: 40, longName: 55 };

/** The first word and the rest. Left to wrap in so narrow a tile, a name would break inside its words. */
function inTwoLines(name: string): string[] {
  return name.split(/ (.+)/, 2);
}

function Places({ session }: Pick<SessionEntry, "session">): ReactNode {
  const { isAppointment, needsCover, capacity, freePlaces } = session;
  const count = !isAppointment && (
    <TileText
      style={needsCover ? styles.warning : styles.figure}
    >{`${capacity - freePlaces}/${capacity}`}</TileText>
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
  const spoken = [
    serviceName,
    dayText(date),
    clockText(from),
    trainerName,
    clientName ?? bookedText(session),
  ];
  const hasRoom = !isToScale || to - from >= roomFromMin.person;
  const time = <TileText style={styles.figure}>{clockText(from)}</TileText>;

  return (
    <TileButton
      spoken={[...spoken, ...(needsCover ? ["needs cover"] : [])].join(", ")}
      testID="session-tile"
      onPress={() => onOpen(entry)}
      style={[tileStyle({ isNarrow, isToScale }), surfaces[serviceColour(session.colour).fill]]}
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
        <TileText
          key={index}
          lines={isNarrow || to - from < roomFromMin.longName ? 1 : 2}
          style={isNarrow ? styles.narrowName : styles.name}
        >
          {line}
        </TileText>
      ))}
      {hasRoom && (
        <TileText style={styles.person}>
          {isNarrow
            ? (clientName ?? trainerName).split(" ")[0]
            : [clientName, trainerName].filter(Boolean).join(" · ")}
        </TileText>
      )}
      {hasRoom && isNarrow && <Places session={session} />}
    </TileButton>
  );
}

const serviceColours = Array.from({ length: serviceColourCount }, (_, index) => serviceColour(index));
const surfaces = StyleSheet.create(
  Object.fromEntries(
    serviceColours.map(({ edge, fill }) => [fill, { borderColor: edge, backgroundColor: fill }]),
  ),
);

const small = { ...textKinds.tiny, flexShrink: 0 };
const bold = { flexShrink: 0, fontFamily: font.bold, color: palette.text };

const styles = StyleSheet.create({
  top: { flexShrink: 0 },
  figure: small,
  warning: { ...textKinds.tiny, color: palette.danger },
  places: { flexShrink: 1, gap: space.hair / 2 },
  name: { ...textKinds.label, ...bold },
  narrowName: { ...small, ...bold, letterSpacing: -0.2 },
  person: { ...small, fontFamily: font.regular },
});
