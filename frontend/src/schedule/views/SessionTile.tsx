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
import { tileStyle, type TileProps, type TileShape } from "./tile";
import { TileButton, TileLines, TileText } from "./TileParts";

/** From these lengths, a tile on a timeline has room for these on lines of their own. */
const roomFromMin = { name: 28, person: 40, longName: 55 };

/** The first word and the rest. Left to wrap in so narrow a tile, a name would break inside its words. */
function inTwoLines(name: string): string[] {
  return name.split(/ (.+)/, 2);
}

export const coverWarning = <Icon name="alert-triangle" size={11} ink="danger" />;

function Figure({ text, warns }: { text: string; warns?: boolean }): ReactNode {
  if (!warns) return text !== "" && <TileText style={styles.figure}>{text}</TileText>;
  return (
    <Row gap="none" style={styles.places}>
      {coverWarning}
      <TileText style={styles.warning}>{text}</TileText>
    </Row>
  );
}

function tileLines({ session, from, to }: SessionEntry, { isNarrow, isToScale }: TileShape): ReactNode {
  const { serviceName, trainerName, clientName, needsCover, capacity } = session;
  const room = isToScale ? to - from : Infinity;
  const hasPersonLine = room >= roomFromMin.person;
  const people = [clientName, trainerName].filter(Boolean).join(" · ");
  const places = session.isAppointment ? "" : `${capacity - session.freePlaces}/${capacity}`;

  if (room < roomFromMin.name) {
    return (
      <Row gap="hair">
        {needsCover && coverWarning}
        <TileText style={styles.onlyLine}>
          {isNarrow ? serviceName : `${clockText(from)} ${serviceName} · ${people}`}
        </TileText>
      </Row>
    );
  }
  if (isNarrow) {
    const name = isToScale ? [serviceName] : inTwoLines(serviceName);
    const warnsAtTime = needsCover && !hasPersonLine;
    const warnsAtPlaces = needsCover && hasPersonLine;
    const lines = [
      { text: clockText(from), style: styles.figure, isShown: !warnsAtTime },
      ...name.map((text) => ({ text, style: styles.narrowName, isShown: true })),
      { text: people.replace(/\s.*/s, ""), style: styles.person, isShown: hasPersonLine },
      { text: places, style: styles.figure, isShown: hasPersonLine && !needsCover && places !== "" },
    ];
    return (
      <>
        {warnsAtTime && <Figure text={clockText(from)} warns />}
        <TileLines lines={lines.filter(({ isShown }) => isShown)} />
        {warnsAtPlaces && <Figure text={places} warns />}
      </>
    );
  }
  return (
    <>
      <Row spread gap="hair" style={styles.top}>
        <Figure text={clockText(from)} />
        {!hasPersonLine && <TileText style={styles.besideTime}>{people}</TileText>}
        <Figure text={places} warns={needsCover} />
      </Row>
      <TileText lines={room < roomFromMin.longName ? 1 : 2} style={styles.name}>
        {serviceName}
      </TileText>
      {hasPersonLine && <TileText style={styles.person}>{people}</TileText>}
    </>
  );
}

export function SessionTile({ entry, onOpen, ...shape }: TileProps<SessionEntry>): ReactNode {
  const { session, date, from } = entry;
  const { serviceName, trainerName, clientName, needsCover } = session;
  const spoken = [
    serviceName,
    dayText(date),
    clockText(from),
    trainerName,
    clientName ?? bookedText(session),
  ];
  return (
    <TileButton
      spoken={[...spoken, ...(needsCover ? ["needs cover"] : [])].join(", ")}
      testID="session-tile"
      onPress={() => onOpen(entry)}
      style={[tileStyle(shape), surfaces[serviceColour(session.colour).fill]]}
    >
      {tileLines(entry, shape)}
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
  onlyLine: { ...small, ...bold, flexShrink: 1 },
  besideTime: { ...textKinds.tiny, flexGrow: 1, fontFamily: font.regular },
  person: { ...small, fontFamily: font.regular },
});
