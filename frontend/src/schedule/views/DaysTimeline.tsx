import { addDays } from "@studiolo/contract/time";
import { useEffect, type ReactNode } from "react";
import type { TimelineEventProps } from "react-native-calendars";
import calendarConstants from "react-native-calendars/src/commons/constants";
import { useSteady } from "../../components/useSteady";
import { font, palette } from "../../theme";
import { EntryTile } from "./EntryTile";
import { clockText, type Entry } from "./planDays";
import { ScrolledTimeline } from "./ScrolledTimeline";
import type { DaysViewProps } from "./StackedWeek";
import { hoursAround, timelineEntries } from "./timelineEntries";

export const hourLabelWidth = 56;
const hourHeight = 100;
const minuteHeight = hourHeight / 60;
const headroomMin = 15;
const narrowestLane = 60;
const narrowUnder = 96;

type EntryEvent = TimelineEventProps & { entry: Entry };

/** The timeline measures in the device's zone, so it gets days on which no clock changes anywhere. */
const plainDay = (column: number): string => addDays("2024-06-10", column);

/** The timeline has no width property, and reads this when it mounts. */
function withTimelineWidth(width: number, timeline: ReactNode): ReactNode {
  calendarConstants.screenWidth = width;
  return timeline;
}

function toEvent(entry: Entry, column: number): EntryEvent {
  const at = (minute: number): string => `${plainDay(column)} ${clockText(Math.min(minute, 24 * 60 - 1))}:00`;
  return { entry, title: "", start: at(entry.from), end: at(entry.to), color: palette.white };
}

/** One day, or on wide screens seven, drawn to scale. */
export function DaysTimeline({
  plans,
  focus,
  top,
  onScrolled,
  onOpen,
  width,
}: DaysViewProps & { width: number }): ReactNode {
  const hours = hoursAround(plans);
  const lanes = Math.max(Math.floor((width - hourLabelWidth) / plans.length / narrowestLane), 1);
  const events = plans.flatMap((plan, column) =>
    timelineEntries(plan, hours, lanes).map((entry) => toEvent(entry, column)),
  );
  const firstStarts = plans.flatMap(({ sessions }) => sessions[0]?.from ?? []);
  const firstMinute = hours.first * 60;
  const firstStart = firstStarts.length > 0 ? Math.min(...firstStarts) : firstMinute + 60;
  const topMinute = focus === undefined ? (top ?? firstStart - headroomMin) : focus - headroomMin;
  useEffect(() => onScrolled(topMinute), [onScrolled, topMinute]);
  // The timeline keeps the first handler that it is given.
  const reportOffset = useSteady((offset: number) => onScrolled(firstMinute + offset / minuteHeight));

  return withTimelineWidth(
    width,
    <ScrolledTimeline
      key={[width, plans.length, hours.first, hours.last].join()}
      date={plans.map((_, column) => plainDay(column))}
      numberOfDays={plans.length}
      events={events}
      start={hours.first}
      end={hours.last}
      scrollOffset={Math.max(topMinute - firstMinute, 0) * minuteHeight}
      onChangeOffset={reportOffset}
      timelineLeftInset={hourLabelWidth}
      theme={theme}
      onEventPress={(event) => onOpen((event as EntryEvent).entry)}
      renderEvent={(event) => (
        <EntryTile
          entry={(event as typeof event & EntryEvent).entry}
          isToScale
          isNarrow={event.width < narrowUnder}
          onOpen={onOpen}
        />
      )}
    />,
  );
}

const theme = {
  calendarBackground: palette.white,
  line: { minWidth: "100%", backgroundColor: palette.navyWash },
  verticalLine: { maxHeight: "100%", backgroundColor: palette.navyWash },
  timeLabel: {
    paddingLeft: 4,
    fontFamily: font.semibold,
    fontWeight: "normal",
    fontSize: 11,
    color: palette.textFaint,
  },
  event: { paddingLeft: 2, paddingRight: 2, paddingTop: 1, paddingBottom: 0, borderWidth: 0 },
};
