import { placesLeftText } from "@studiolo/contract/bookings/wording";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { timeOf } from "@studiolo/contract/time";
import { durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../components/layout";
import { ListRow } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { ServiceStripe } from "../services/ServiceStripe";
import { useStudio } from "../store/hooks";
import { space, type Tone } from "../theme";

const fewPlaces = 2;

function placesTone(freePlaces: number): Tone {
  if (freePlaces <= 0) return "neutral";
  return freePlaces <= fewPlaces ? "caution" : "good";
}

interface OpenSessionRowProps {
  session: ListedSession;
  /** Such as "Booked", beside the free places. */
  standing?: string;
  onPress?(): unknown;
}

export function OpenSessionRow({ session, standing, onPress }: OpenSessionRowProps): ReactNode {
  const { serviceName, trainerName, freePlaces } = session;
  const time = timeOf(session.start, useStudio().studio.timeZone);
  return (
    <ListRow
      title={serviceName}
      detail={`${durationText(session.durationMin)} · ${trainerName}`}
      spoken={[serviceName, time, trainerName, placesLeftText(freePlaces), standing]
        .filter(Boolean)
        .join(", ")}
      leading={
        <>
          <Column style={styles.time}>
            <Text kind="heading">{time}</Text>
          </Column>
          <ServiceStripe colour={session.colour} />
        </>
      }
      onPress={onPress}
    >
      <Row wrap gap="hair" style={styles.pills}>
        <StatusPill label={placesLeftText(freePlaces)} tone={placesTone(freePlaces)} />
        {standing !== undefined && <StatusPill label={standing} tone="action" />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  pills: { marginTop: space.hair },
});
