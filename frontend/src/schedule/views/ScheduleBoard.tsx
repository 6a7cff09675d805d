import { longDayText } from "@studiolo/contract/wording";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IsOnSurface } from "../../components/Card";
import { RowList } from "../../components/ListRow";
import { Sheet } from "../../components/overlays/Sheet";
import { useLayout } from "../../components/useLayout";
import { goTo } from "../../navigation/goTo";
import { useIsShowing } from "../../navigation/useIsShowing";
import { SessionRow } from "../../sessions/SessionRow";
import { useStudio } from "../../store/hooks";
import { corner, palette, space } from "../../theme";
import type { SchedulePosition } from "../useSchedulePosition";
import { useWeekPlans } from "../useWeekPlans";
import { BoardPages } from "./BoardPages";
import { DayHeads } from "./DayHeads";
import { hourLabelWidth } from "./DaysTimeline";
import { clockText, type CrowdEntry, type Entry } from "./planDays";
import { useWidth } from "./useWidth";
import { WeekPager } from "./WeekPager";

interface ScheduleBoardProps {
  position: SchedulePosition;
  trainerId?: string;
}

export function ScheduleBoard({ position, trainerId }: ScheduleBoardProps): ReactNode {
  const { today } = useStudio();
  const { isPhone, gutter } = useLayout();
  const [width, onLayout] = useWidth();
  const [crowd, setCrowd] = useState<CrowdEntry | null>(null);
  // A browser does not measure a hidden screen, so the focus waits until it shows.
  const isShowing = useIsShowing();
  const { day, from } = position;
  const { week: shown, nearby } = useWeekPlans(from, trainerId);
  const isStacked = isPhone && !day;

  const open = useCallback((entry: Entry): void => {
    setCrowd(entry.kind === "crowd" ? entry : null);
    if (entry.kind === "session") goTo("SessionDetail", { sessionId: entry.session.id });
    if (entry.kind === "free") {
      goTo("NewSession", { date: entry.date, time: clockText(entry.from), trainerId: entry.trainerId });
    }
  }, []);

  const week = { plans: shown.plans, today, chosen: day, onChoose: position.showDay };
  return (
    <View style={[styles.board, isPhone ? { marginHorizontal: -gutter } : styles.card]}>
      <View style={styles.inside} onLayout={onLayout}>
        <View style={styles.heads}>
          {isPhone ? (
            <WeekPager week={week} from={from} width={width} onSwipe={position.startAt} />
          ) : (
            <DayHeads week={week} inset={hourLabelWidth} />
          )}
        </View>
        <IsOnSurface value>
          {(isStacked || width > 0) && (
            <BoardPages
              key={day ? "days" : `weeks ${isStacked}`}
              weeks={nearby}
              from={from}
              day={day}
              focus={isShowing ? position.focus : undefined}
              timelineWidth={isStacked ? undefined : width}
              onOpen={open}
            />
          )}
        </IsOnSurface>
      </View>
      {crowd && (
        <Sheet
          title={longDayText(crowd.date)}
          lead={`Starting from ${clockText(crowd.from)}`}
          onClose={() => setCrowd(null)}
        >
          <RowList>
            {crowd.sessions.map((entry) => (
              <SessionRow key={entry.session.id} session={entry.session} onPress={() => open(entry)} />
            ))}
          </RowList>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  card: { overflow: "hidden", marginBottom: space.base, borderRadius: corner.card, borderWidth: 1 },
  inside: { flex: 1 },
  heads: { paddingVertical: space.hair, borderBottomWidth: 1, borderColor: palette.line },
});
