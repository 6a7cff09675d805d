import { memo, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { minTarget, space } from "../../theme";
import { EntryTile } from "./EntryTile";
import type { DayPlan, Entry } from "./planDays";
import { TileBox } from "./TileParts";
import { weekBands, type Band } from "./weekBands";

export interface DaysViewProps {
  plans: DayPlan[];
  /** The minute of the day to scroll to. */
  focus?: number;
  onOpen(entry: Entry): void;
}

const lowestSessionTile = 64;
const scrollStep = 200;

/** How many bands can begin above this point, at most. */
function bandsWithin(height: number, bands: Band[]): number {
  let top = 0;
  return bands.filter(({ cells }) => {
    const begins = top < height;
    top += Math.max(...cells.map(lowestHeight));
    return begins;
  }).length;
}

function lowestHeight(cell: Entry[]): number {
  const isClass = (entry: Entry): boolean => entry.kind === "session" && !entry.session.isAppointment;
  return cell.reduce((height, entry) => height + (isClass(entry) ? lowestSessionTile : minTarget), 0);
}

const Cells = memo(function Cells({
  cells,
  onOpen,
}: Pick<Band, "cells"> & Pick<DaysViewProps, "onOpen">): ReactNode {
  return cells.map((cell, day) => (
    <TileBox key={day} style={styles.cell}>
      {cell.map((entry, position) => (
        <EntryTile key={position} entry={entry} isNarrow onOpen={onOpen} />
      ))}
    </TileBox>
  ));
});

/** The phone's week. Sessions at one time stand above each other, where a timeline would squeeze them. */
export function StackedWeek({ plans, focus, onOpen }: DaysViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const [height, setHeight] = useState(Infinity);
  const [scrolled, setScrolled] = useState(0);
  const latest = useMemo(() => weekBands(plans), [plans]);
  const earlier = useDeferredValue(latest);
  // What is in view changes first, and the rows below it follow in spare time.
  const inView = latest.slice(0, bandsWithin(scrolled + height, latest));
  const bands = [
    ...inView,
    ...earlier.filter(({ from }) => from >= (latest[inView.length]?.from ?? Infinity)),
  ];
  const above = bands.filter(({ to }) => to <= (focus ?? 0));
  const focusTop = above.reduce((top, { from }) => top + (heights[from] ?? 0), 0);
  useEffect(() => scroller.current?.scrollTo({ y: focusTop, animated: false }), [focusTop]);

  return (
    <ScrollView
      ref={scroller}
      key={focus}
      contentContainerStyle={styles.week}
      onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height || Infinity)}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScrolled(Math.ceil(contentOffset.y / scrollStep) * scrollStep)
      }
      scrollEventThrottle={100}
    >
      {bands.map(({ from, cells }, index) => (
        <View
          key={from}
          style={[styles.band, !cells.flat().some(({ kind }) => kind === "session") && styles.freeBand]}
          onLayout={
            index < above.length
              ? ({ nativeEvent: { layout } }) => setHeights((known) => ({ ...known, [from]: layout.height }))
              : undefined
          }
        >
          <Cells cells={cells} onOpen={onOpen} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, paddingVertical: space.hair },
  band: { flexDirection: "row" },
  freeBand: { flexGrow: 1 },
  cell: { flex: 1, minWidth: 0, gap: 2, paddingVertical: 1, paddingHorizontal: 0.75 },
});
