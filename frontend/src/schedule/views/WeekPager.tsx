import { calendarDay, weekdayOf } from "@studiolo/contract/time";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { CalendarProvider, WeekCalendar, type DateData } from "react-native-calendars";
import { DayHead, DayHeads, type Week, type WeekPagerProps } from "./DayHeads";

const headHeights = { usual: 46, withNote: 60 };

// The calendar memoises its days, so they read the week from here.
const ShownWeek = createContext<Week | null>(null);

function CalendarDayHead({ date }: { date?: DateData }): ReactNode {
  const week = use(ShownWeek);
  return week && date && <DayHead day={date.dateString} week={week} />;
}

/** The seven days on a phone, where a swipe turns the week. */
export function WeekPager({ week, from, width, onSwipe }: WeekPagerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (width === 0) return <DayHeads week={week} />;
  const height =
    headHeights[week.plans.some(({ shut }) => shut) ? "withNote" : "usual"] * Math.max(fontScale, 1);
  // The calendar lays its pages out once, for 50 weeks either way.
  const layout = [weekdayOf(from), calendarDay(from).format("YYYY Q"), width, height].join();
  return (
    <ShownWeek value={week}>
      <CalendarProvider
        key={layout}
        date={from}
        onDateChanged={(day, source) => source === "weekScroll" && onSwipe(day)}
        style={[styles.calendar, { height }]}
      >
        <WeekCalendar
          firstDay={weekdayOf(from) % 7}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={height}
          dayComponent={CalendarDayHead}
          style={styles.page}
        />
      </CalendarProvider>
    </ShownWeek>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 0, flexBasis: "auto" },
  page: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
});
