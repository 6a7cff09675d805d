import type { MyPlace } from "@studiolo/contract/bookings/myBooking";
import { calendarDay, dayOf, daysBetween, timeOf, type Day } from "@studiolo/contract/time";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../components/layout";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { foreignZoneName } from "../components/ZoneNote";
import { useNow } from "../store/hooks";
import { corner, serviceColour, space } from "../theme";

const nearDays: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const halfAYear = 183;

/** The tile beside it gives day and month, so this adds the weekday, and the year where it is in doubt. */
function dayName(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  return (
    nearDays[distance] ?? calendarDay(day).format(Math.abs(distance) > halfAYear ? "ddd D MMM YYYY" : "dddd")
  );
}

function DateTile({ day, colour }: { day: Day; colour: number }): ReactNode {
  const { edge, fill } = serviceColour(colour);
  return (
    <View style={[styles.tile, { borderColor: edge, backgroundColor: fill }]}>
      <Text kind="caps" ink="second">
        {calendarDay(day).format("MMM")}
      </Text>
      <Text kind="heading">{calendarDay(day).date()}</Text>
    </View>
  );
}

interface PlaceRowProps {
  place: MyPlace;
  /** Where it stands, as a pill and a few words. */
  children: ReactNode;
  spokenState: string;
  onPress(): unknown;
}

/** A booking or waitlist place of the account, on its own studio's clock. */
export function PlaceRow({ place, children, spokenState, onPress }: PlaceRowProps): ReactNode {
  const { session, studio, isForFamily, clientName } = place;
  const { timeZone } = studio;
  const day = dayOf(session.start, timeZone);
  const time = [timeOf(session.start, timeZone), foreignZoneName(timeZone)].filter(Boolean).join(" ");
  const title = isForFamily ? `${session.serviceName} · ${clientName}` : session.serviceName;
  return (
    <ListRow
      title={title}
      detail={`${dayName(day, dayOf(useNow(), timeZone))}, ${time} · ${studio.name}`}
      spoken={`${title}, ${momentText(session.start, timeZone)}, ${studio.name}, ${spokenState}`}
      leading={<DateTile day={day} colour={session.colour} />}
      onPress={onPress}
    >
      <Row wrap style={styles.state}>
        {children}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    alignItems: "center",
    alignSelf: "flex-start",
    paddingVertical: 6,
    paddingHorizontal: space.hair,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  state: { marginTop: space.hair, rowGap: 2 },
});
