import { calendarDay, weekdayOf, type Day } from "@studiolo/contract/time";
import { longDayText } from "@studiolo/contract/wording";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CalendarProvider, WeekCalendar, type DateData } from "react-native-calendars";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { corner, palette, space } from "../../theme";
import type { DayPlan } from "./planDays";

interface Week {
  plans: DayPlan[];
  today: Day;
  chosen?: Day;
  onChoose(day: Day): void;
}

// The calendar memoises its days, so they read the week from here.
const ShownWeek = createContext<Week | null>(null);

function DayHead({ day, week }: { day: Day; week: Week }): ReactNode {
  const plan = week.plans.find(({ date }) => date === day);
  const isChosen = day === week.chosen;
  const isToday = day === week.today;
  const accent = isToday ? "action" : undefined;
  const style = [styles.day, isToday && styles.today, isChosen && styles.chosen];
  const content = (
    <>
      <Text kind="tiny" ink={isChosen ? "onNavy" : accent}>
        {calendarDay(day).format("ddd")}
      </Text>
      <Text kind="heading" ink={isChosen ? "white" : accent}>
        {calendarDay(day).date()}
      </Text>
      {plan?.shut && (
        <Text kind="tiny" ink={isChosen ? "onNavy" : "danger"} numberOfLines={1}>
          {plan.shut}
        </Text>
      )}
    </>
  );
  if (!plan) {
    return (
      <View aria-hidden style={style}>
        {content}
      </View>
    );
  }
  const spoken = [longDayText(day), plan.shut].filter(Boolean).join(", ");
  return (
    <Tappable spoken={spoken} isChosen={isChosen} onPress={() => week.onChoose(day)} style={style}>
      {content}
    </Tappable>
  );
}

function CalendarDayHead({ date }: { date?: DateData }): ReactNode {
  const week = use(ShownWeek);
  return week && date && <DayHead day={date.dateString} week={week} />;
}

/** The seven days above a timeline's columns. */
export function DayHeads({ inset, ...week }: Week & { inset: number }): ReactNode {
  return (
    <View style={[styles.heads, styles.row, { paddingLeft: inset }]}>
      {week.plans.map(({ date }) => (
        <View key={date} style={styles.column}>
          <DayHead day={date} week={week} />
        </View>
      ))}
    </View>
  );
}

interface SwipeableDayHeadsProps extends Week {
  from: Day;
  width: number;
  onSwipe(from: Day): void;
}

/** The same on phones, where a swipe turns the week. */
export function SwipeableDayHeads({ from, width, onSwipe, ...week }: SwipeableDayHeadsProps): ReactNode {
  return (
    <View style={styles.heads}>
      <ShownWeek value={week}>
        <CalendarProvider
          key={[weekdayOf(from), width].join()}
          date={from}
          numberOfDays={7}
          timelineLeftInset={0}
          onDateChanged={(day, source) => source === "weekScroll" && onSwipe(day)}
          style={styles.calendar}
        >
          <WeekCalendar
            hideDayNames
            allowShadow={false}
            calendarWidth={width}
            dayComponent={CalendarDayHead}
            style={styles.page}
          />
        </CalendarProvider>
      </ShownWeek>
    </View>
  );
}

const styles = StyleSheet.create({
  heads: { paddingVertical: space.hair, borderBottomWidth: 1, borderColor: palette.line },
  row: { flexDirection: "row" },
  column: { flex: 1 },
  calendar: { flex: undefined },
  page: { marginTop: 0, marginBottom: 0 },
  day: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    paddingVertical: space.hair,
    borderRadius: corner.control,
  },
  today: { backgroundColor: palette.actionTint },
  chosen: { backgroundColor: palette.navy },
});
