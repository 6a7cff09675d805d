import { addDays, calendarDay, type Day } from "@studiolo/contract/time";
import { dayText, rangeText } from "@studiolo/contract/wording";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { Row } from "../components/layout";
import { Sheet } from "../components/overlays/Sheet";
import { Segments } from "../components/Segments";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { useLayout } from "../components/useLayout";
import { useSteady } from "../components/useSteady";
import { useStudio } from "../store/hooks";
import { corner, palette } from "../theme";
import { MonthPicker } from "./MonthPicker";
import type { SchedulePosition } from "./useSchedulePosition";

const views = [
  { value: "week", label: "Week" },
  { value: "day", label: "Day" },
];

// Turning the week changes the dates alone.
const Arrow = memo(IconButton);
const ViewChoice = memo(Segments<string>);

export function ScheduleToolbar({ position }: { position: SchedulePosition }): ReactNode {
  const { today } = useStudio();
  const { isPhone } = useLayout();
  const [isPicking, setIsPicking] = useState(false);
  const { from, day } = position;
  const week = { from, to: addDays(from, 6) };
  const view = day ? "day" : "week";
  const shortWeek = [week.from, week.to].map((end) => calendarDay(end).format("D\u00A0MMM")).join(" – ");
  const weekLabel = isPhone ? shortWeek : rangeText(week);
  const label = day ? dayText(day) : weekLabel;
  const firstDayShown = week.from <= today && today <= week.to ? today : from;

  const goBack = useSteady(() => position.step(-1));
  const goOn = useSteady(() => position.step(1));
  const chooseView = useSteady((chosen: string) =>
    chosen === "day" ? position.showDay(day ?? firstDayShown) : position.showWeek(),
  );

  function startAt(first: Day): void {
    setIsPicking(false);
    position.startAt(first);
  }

  return (
    <Row spread>
      <Row grow>
        <Row gap="none" style={styles.pager}>
          <Arrow icon="chevron-left" spoken={`Previous ${view}`} bare onPress={goBack} />
          <Tappable
            spoken={`${label}, choose a date`}
            onPress={() => setIsPicking(true)}
            style={styles.dates}
          >
            <Text kind={isPhone ? "label" : "strong"} ink="action" align="center">
              {label}
            </Text>
          </Tappable>
          <Arrow icon="chevron-right" spoken={`Next ${view}`} bare onPress={goOn} />
        </Row>
        {!isPhone && (
          <Button label="Today" spoken="Go to today" kind="secondary" small onPress={() => startAt(today)} />
        )}
      </Row>
      <ViewChoice spoken="View" options={views} value={view} onChange={chooseView} />
      {isPicking && (
        <Sheet title={day ? "Go to a day" : "Start the week on"} onClose={() => setIsPicking(false)}>
          <MonthPicker chosen={day ? { from: day, to: day } : week} onPick={startAt} />
          <Button label="Go to today" kind="secondary" onPress={() => startAt(today)} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: {
    flex: 1,
    maxWidth: 280,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  dates: { flex: 1, justifyContent: "center" },
});
