import { addDays, type Day } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAfterPaint } from "../../components/useAfterPaint";
import type { WeekPlans } from "../useWeekPlans";
import { BoardPage, type BoardPageProps } from "./BoardPage";
import { useScrollPlace } from "./useScrollPlace";

interface BoardPagesProps extends Pick<BoardPageProps, "day" | "focus" | "timelineWidth" | "onOpen"> {
  weeks: WeekPlans[];
  from: Day;
}

/** The shown week or day, with its neighbours drawn ahead and hidden, so that a turn only uncovers one. */
export function BoardPages({ weeks, from, day, focus, ...shared }: BoardPagesProps): ReactNode {
  const place = useScrollPlace();
  const middleDay = useAfterPaint(day);
  const nearDays = middleDay ? [day, addDays(middleDay, -1), middleDay, addDays(middleDay, 1)] : [];
  // A browser forgets how far a page was scrolled when it is moved, so the order never changes.
  const inOrder = [...weeks].sort((one, other) => Date.parse(one.from) - Date.parse(other.from));

  function page(week: WeekPlans, date?: Day): ReactNode {
    const isShown = week.from === from && date === day;
    if (!isShown && !week.isReady) return null;
    return (
      <BoardPage
        key={date ?? week.from}
        {...shared}
        week={week}
        day={date}
        isShown={isShown}
        focus={isShown ? focus : undefined}
        place={place}
      />
    );
  }

  return (
    <View style={styles.pages}>
      {inOrder.flatMap((week) =>
        day
          ? week.plans.filter(({ date }) => nearDays.includes(date)).map(({ date }) => page(week, date))
          : [page(week)],
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: "hidden" },
});
