import { type Day } from "@studiolo/contract/time";
import { dayText, longDayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { textKinds } from "../../components/Text";
import { corner, minTarget, palette, space } from "../../theme";
import type { DayPlan } from "./planDays";
import { TileBox, TileButton, TileText } from "./TileParts";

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
  const accent = isToday && styles.accent;
  const style = [styles.day, isToday && styles.today, isChosen && styles.chosen];
  const [weekday, dayOfMonth] = dayText(day).split(" ");
  const content = (
    <>
      <TileText style={[textKinds.tiny, isChosen ? styles.onChosen : accent]}>{weekday}</TileText>
      <TileText style={[textKinds.heading, isChosen ? styles.chosenDate : accent]}>{dayOfMonth}</TileText>
      {plan?.shut && (
        <TileText style={[textKinds.tiny, isChosen ? styles.onChosen : styles.shut]}>{plan.shut}</TileText>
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
    <TileButton spoken={spoken} isChosen={isChosen} onPress={() => week.onChoose(day)} style={style}>
      {content}
    </TileButton>
  );
}

export function DayHeads({ week, inset = 0 }: { week: Week; inset?: number }): ReactNode {
  return (
    <View style={[styles.row, { paddingLeft: inset }]}>
      {week.plans.map(({ date }, column) => (
        <TileBox key={column} style={styles.column}>
          <DayHead day={date} week={week} />
        </TileBox>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0 },
  day: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    minWidth: minTarget,
    paddingHorizontal: 0,
    paddingVertical: space.hair,
    borderWidth: 0,
    borderRadius: corner.control,
  },
  today: { backgroundColor: palette.actionTint },
  chosen: { backgroundColor: palette.navy },
  accent: { color: palette.action },
  onChosen: { color: palette.onNavy },
  chosenDate: { color: palette.white },
  shut: { color: palette.danger },
});
