import type { Day } from "@studiolo/contract/time";
import { useDeferredValue, useLayoutEffect, useMemo, useState, type ReactNode, type RefObject } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Loaded } from "../../components/Loaded";
import { useAfterPaint } from "../../components/useAfterPaint";
import { useSteady } from "../../components/useSteady";
import { CancelledSessions } from "../CancelledSessions";
import type { WeekPlans } from "../useWeekPlans";
import { DaysTimeline } from "./DaysTimeline";
import { StackedWeek, type DaysViewProps } from "./StackedWeek";

export interface BoardPageProps extends Pick<DaysViewProps, "focus" | "onOpen"> {
  week: WeekPlans;
  /** Set in the day view. */
  day?: Day;
  isShown: boolean;
  /** Without it the sessions are stacked. */
  timelineWidth?: number;
  /** Where the shown week is scrolled to, for the next one to open there. A day opens at its first session. */
  lastTopRef: RefObject<number | undefined>;
}

/** The sessions of one week or day. While it is hidden, it is drawn in spare time only. */
export function BoardPage({
  week,
  day,
  isShown,
  timelineWidth,
  lastTopRef,
  focus,
  onOpen,
}: BoardPageProps): ReactNode {
  const [top, setTop] = useState<number>();
  useLayoutEffect(() => setTop(lastTopRef.current), [isShown, lastTopRef]);
  const onScrolled = useSteady((to: number): void => {
    if (isShown && !day) lastTopRef.current = to;
  });

  const plans = useMemo(() => week.plans.filter(({ date }) => !day || date === day), [week.plans, day]);
  const latest = useMemo(() => {
    const view = { plans, focus, top, onScrolled, onOpen };
    return (
      <>
        {timelineWidth ? <DaysTimeline {...view} width={timelineWidth} /> : <StackedWeek {...view} />}
        <CancelledSessions sessions={plans.flatMap(({ cancelled }) => cancelled)} />
      </>
    );
  }, [plans, focus, top, onScrolled, onOpen, timelineWidth]);
  const drawnAhead = useDeferredValue<ReactNode>(latest, null);
  // Keeps a browser's keyboard out. It restyles every tile, so it follows the turn.
  const isInert = useAfterPaint(!isShown);

  return (
    <View
      aria-hidden={!isShown}
      {...(isWeb && { inert: isInert })}
      style={[styles.page, !isShown && styles.hidden]}
    >
      <Loaded reading={week.reading}>{() => (isShown ? latest : drawnAhead)}</Loaded>
    </View>
  );
}

const isWeb = Platform.OS === "web";

const styles = StyleSheet.create({
  // With these hints a browser paints the page while it is out of sight, and a turn only moves the picture.
  page: { position: "absolute", inset: 0, ...(isWeb && { contain: "strict", willChange: "transform" }) },
  hidden: { transform: [{ translateX: "-110%" }] },
});
