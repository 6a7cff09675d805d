import type { Day } from "@studiolo/contract/time";
import { useDeferredValue, useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Loaded } from "../../components/Loaded";
import { useAfterPaint } from "../../components/useAfterPaint";
import { useSteady } from "../../components/useSteady";
import { CancelledSessions } from "../CancelledSessions";
import type { WeekPlans } from "../useWeekPlans";
import { DaysTimeline } from "./DaysTimeline";
import { StackedWeek, type DaysViewProps } from "./StackedWeek";
import type { ScrollPlace } from "./useScrollPlace";

export interface BoardPageProps extends Pick<DaysViewProps, "focus" | "onOpen"> {
  week: WeekPlans;
  /** Set in the day view. */
  day?: Day;
  isShown: boolean;
  /** Without it the sessions are stacked. */
  timelineWidth?: number;
  place: ScrollPlace;
}

/** The sessions of one week or day. While it is hidden, it is drawn in spare time only. */
export function BoardPage({
  week,
  day,
  isShown,
  timelineWidth,
  place: { latestRef, rested, report },
  focus,
  onOpen,
}: BoardPageProps): ReactNode {
  const [top, setTop] = useState<number>();
  // A hidden page follows at each pause, so that a turn seldom has to scroll it.
  const followed = isShown ? undefined : rested;
  useLayoutEffect(() => setTop(latestRef.current), [isShown, followed, latestRef]);
  const onScrolled = useSteady((to: number): void => {
    // Each day opens at its own first session.
    if (isShown && !day) report(to);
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
  // Painted at a fraction of a pixel, it would be blurred once it is shown.
  hidden: { transform: [{ translateX: "-100%" }] },
});
