import { calendarDay, type Day } from "@studiolo/contract/time";
import { longDayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { corner, palette, space } from "../../theme";
import type { DayPlan } from "./planDays";

export interface Week {
  plans: DayPlan[];
  today: Day;
  chosen?: Day;
  onChoose(day: Day): void;
}

export interface WeekPagerProps {
  week: Week;
  from: Day;
  width: number;
  onSwipe(from: Day): void;
}

/** A day outside the week is on a neighbouring page, and is only drawn. */
export function DayHead({ day, week }: { day: Day; week: Week }): ReactNode {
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

export function DayHeads({ week, inset = 0 }: { week: Week; inset?: number }): ReactNode {
  return (
    <View style={[styles.row, { paddingLeft: inset }]}>
      {week.plans.map(({ date }) => (
        <View key={date} style={styles.column}>
          <DayHead day={date} week={week} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1 },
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
