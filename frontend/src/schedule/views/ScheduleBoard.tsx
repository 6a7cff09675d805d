import { useIsFocused } from "@react-navigation/native";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { List } from "@studiolo/contract/values";
import { longDayText } from "@studiolo/contract/wording";
import { memo, useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Reading } from "../../api/defineRead";
import { IsOnSurface } from "../../components/Card";
import { RowList } from "../../components/ListRow";
import { Loaded } from "../../components/Loaded";
import { Sheet } from "../../components/overlays/Sheet";
import { useLayout } from "../../components/useLayout";
import { goTo } from "../../navigation/goTo";
import { SessionRow } from "../../sessions/SessionRow";
import { useStudio } from "../../store/hooks";
import { corner, palette, space } from "../../theme";
import { CancelledSessions } from "../CancelledSessions";
import type { SchedulePosition } from "../useSchedulePosition";
import { DayHeads } from "./DayHeads";
import { DaysTimeline, hourLabelWidth } from "./DaysTimeline";
import { clockText, type CrowdEntry, type DayPlan, type Entry } from "./planDays";
import { StackedWeek } from "./StackedWeek";
import { useWidth } from "./useWidth";
import { WeekPager } from "./WeekPager";

// A refetch or an opened sheet must not redraw hundreds of tiles.
const SteadyWeek = memo(StackedWeek);
const SteadyTimeline = memo(DaysTimeline);

interface ScheduleBoardProps {
  position: SchedulePosition;
  plans: DayPlan[];
  reading: Reading<List<ListedSession>>;
}

export function ScheduleBoard({ position, plans, reading }: ScheduleBoardProps): ReactNode {
  const { today } = useStudio();
  const { isPhone, gutter } = useLayout();
  const [width, onLayout] = useWidth();
  const [crowd, setCrowd] = useState<CrowdEntry | null>(null);
  // A browser cannot scroll a hidden screen, so the focus waits until it shows.
  const isShowing = useIsFocused();
  const { day, from } = position;

  const open = useCallback((entry: Entry): void => {
    setCrowd(entry.kind === "crowd" ? entry : null);
    if (entry.kind === "session") goTo("SessionDetail", { sessionId: entry.session.id });
    if (entry.kind === "free") {
      goTo("NewSession", { date: entry.date, time: clockText(entry.from), trainerId: entry.trainerId });
    }
  }, []);

  const week = { plans, today, chosen: day, onChoose: position.showDay };
  const shown = {
    plans: useMemo(() => plans.filter(({ date }) => !day || date === day), [plans, day]),
    focus: isShowing ? position.focus : undefined,
    onOpen: open,
  };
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
          <Loaded reading={reading}>
            {() =>
              isPhone && !day ? (
                <SteadyWeek {...shown} />
              ) : (
                width > 0 && <SteadyTimeline {...shown} width={width} />
              )
            }
          </Loaded>
        </IsOnSurface>
        <CancelledSessions sessions={shown.plans.flatMap(({ cancelled }) => cancelled)} />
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
