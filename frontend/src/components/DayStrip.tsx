import { addDays, calendarDay, daysBetween, eachDay, type Day } from "@studiolo/contract/time";
import { longDayText, rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../theme";
import { Column } from "./layout";
import { Pager } from "./Pager";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { WeekWide } from "./WeekWide";

/** The seven days that a strip beginning at `first` shows while `day` is chosen. */
export function stripWeek(first: Day, day: Day): { from: Day; to: Day } {
  const from = addDays(first, Math.floor(daysBetween(first, day) / 7) * 7);
  return { from, to: addDays(from, 6) };
}

interface DayStripProps {
  /** The earliest day, usually today. */
  first: Day;
  value: Day;
  onChange(day: Day): void;
  /** Puts a dot under the days that have something to offer. */
  isMarked?(day: Day): boolean;
}

export function DayStrip({ first, value, onChange, isMarked }: DayStripProps): ReactNode {
  const week = stripWeek(first, value);

  return (
    <Column gap="tight">
      <Pager
        title={rangeText(week)}
        unit="week"
        isFirst={week.from <= first}
        onStep={(steps) => onChange(addDays(week.from, steps * 7))}
      />
      <WeekWide role="radiogroup" aria-label="Day" style={styles.days}>
        {eachDay(week).map((day) => {
          const isChosen = day === value;
          return (
            <Tappable
              key={day}
              role="radio"
              spoken={longDayText(day)}
              isChosen={isChosen}
              onPress={() => onChange(day)}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text kind="tiny" ink={isChosen ? "onNavy" : "second"}>
                {calendarDay(day).format("ddd")}
              </Text>
              <Text kind="heading" ink={isChosen ? "white" : "text"}>
                {calendarDay(day).date()}
              </Text>
              <View style={[styles.dot, isMarked?.(day) && styles.marked]} />
            </Tappable>
          );
        })}
      </WeekWide>
    </Column>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", borderRadius: corner.control, backgroundColor: palette.navyWash },
  day: { flex: 1, alignItems: "center", paddingVertical: space.tight, borderRadius: corner.control },
  chosen: { backgroundColor: palette.navy },
  dot: { width: 6, height: 6, borderRadius: corner.full },
  marked: { backgroundColor: palette.cyan },
});
