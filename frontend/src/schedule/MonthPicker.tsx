import type { Day, DayRange } from "@studiolo/contract/time";
import { longDayText, monthText } from "@studiolo/contract/wording";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { weekdayOptions } from "../availability/weekdays";
import { IconButton } from "../components/IconButton";
import { Column, Row } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { WeekWide } from "../components/WeekWide";
import { useStudio } from "../store/hooks";
import { corner, palette } from "../theme";

interface MonthPickerProps {
  chosen?: DayRange;
  onPick(day: Day): void;
}

// The calendar memoises its days, so they read the choice from here.
const Picking = createContext<(MonthPickerProps & { today: Day }) | null>(null);

interface MonthHeadProps {
  month: { toString(format: string): string };
  addMonth(count: number): void;
}

function MonthHead({ month, addMonth }: MonthHeadProps): ReactNode {
  return (
    <Column gap="hair">
      <Row spread>
        <IconButton icon="chevron-left" spoken="Previous month" bare onPress={() => addMonth(-1)} />
        <Text kind="strong">{monthText(month.toString("yyyy-MM"))}</Text>
        <IconButton icon="chevron-right" spoken="Next month" bare onPress={() => addMonth(1)} />
      </Row>
      <Row gap="none" aria-hidden>
        {weekdayOptions.map(({ label }) => (
          <Text key={label} kind="tiny" ink="faint" align="center" style={styles.weekday}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function MonthDay({ date }: { date?: DateData }): ReactNode {
  const picking = use(Picking);
  if (!picking || !date) return null;
  const { chosen, today, onPick } = picking;
  const day = date.dateString;
  const isChosen = chosen && chosen.from <= day && day <= chosen.to;
  const isEnd = day === chosen?.from || day === chosen?.to;
  const usualInk = day < today && !isChosen ? "faint" : "text";
  return (
    <Tappable
      spoken={longDayText(day)}
      isChosen={isChosen}
      onPress={() => onPick(day)}
      style={[styles.day, day === today && styles.today, isChosen && styles.between, isEnd && styles.end]}
    >
      <Text kind={day < today ? "body" : "strong"} ink={isEnd ? "white" : usualInk}>
        {date.day}
      </Text>
    </Tappable>
  );
}

export function MonthPicker(props: MonthPickerProps): ReactNode {
  const { today } = useStudio();
  return (
    <Picking value={{ ...props, today }}>
      <WeekWide>
        <Calendar
          current={props.chosen?.from ?? today}
          firstDay={1}
          hideExtraDays
          customHeader={MonthHead}
          dayComponent={MonthDay}
          theme={theme}
          style={styles.month}
        />
      </WeekWide>
    </Picking>
  );
}

const theme = { calendarBackground: palette.white, weekVerticalMargin: 1 };

const styles = StyleSheet.create({
  month: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingBottom: 4 },
  day: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.control,
  },
  today: { backgroundColor: palette.actionTint },
  between: { backgroundColor: palette.navyTint },
  end: { backgroundColor: palette.navy },
});
