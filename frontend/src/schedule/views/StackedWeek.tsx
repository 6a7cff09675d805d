import { memo, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { minTarget, space } from "../../theme";
import { EntryTile } from "./EntryTile";
import type { DayPlan, Entry } from "./planDays";
import { TileBox } from "./TileParts";
import { weekBands, type Band } from "./weekBands";

export interface DaysViewProps {
  plans: DayPlan[];
  /** The minute of the day to scroll to. */
  focus?: number;
  /** Where to scroll to without a focus: a value that `onScrolled` gave. */
  top?: number;
  onScrolled(top: number): void;
  onOpen(entry: Entry): void;
}

const lowestSessionTile = 64;
const scrollStep = 200;

function lowestHeight({ cells }: Band): number {
  const isClass = (entry: Entry): boolean => entry.kind === "session" && !entry.session.isAppointment;
  const heightOf = (cell: Entry[]): number =>
    cell.reduce((height, entry) => height + (isClass(entry) ? lowestSessionTile : minTarget), 0);
  return Math.max(...cells.map(heightOf));
}

/** How many bands can begin above this point, at most. */
function bandsWithin(height: number, bands: Band[]): number {
  let top = 0;
  return bands.filter((band) => {
    const begins = top < height;
    top += lowestHeight(band);
    return begins;
  }).length;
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
export function StackedWeek({ plans, focus, top = 0, onScrolled, onOpen }: DaysViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const { height } = useWindowDimensions();
  const [furthest, setFurthest] = useState(0);
  const bands = useMemo(() => weekBands(plans), [plans]);
  const above = bands.filter(({ to }) => to <= (focus ?? 0));
  const y = focus === undefined ? top : above.reduce((sum, { from }) => sum + (heights[from] ?? 0), 0);
  useLayoutEffect(() => scroller.current?.scrollTo({ y, animated: false }), [y]);
  // Rows far below are drawn as the scrolling nears them.
  const drawnCount = bandsWithin(Math.max(y, furthest) + height, bands);
  const undrawnHeight = bands.slice(drawnCount).reduce((sum, band) => sum + lowestHeight(band), 0);

  function follow(offset: number): void {
    onScrolled(offset);
    if (offset > Math.max(y, furthest)) setFurthest(offset + scrollStep);
  }

  return (
    <ScrollView
      ref={scroller}
      key={focus}
      contentContainerStyle={styles.week}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
      scrollEventThrottle={1}
    >
      {bands.slice(0, drawnCount).map(({ from, cells }, index) => (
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
      <View style={{ height: undrawnHeight }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, paddingVertical: space.hair },
  band: { flexDirection: "row" },
  freeBand: { flexGrow: 1 },
  cell: { flex: 1, minWidth: 0, gap: 2, paddingVertical: 1, paddingHorizontal: 0.75 },
});
