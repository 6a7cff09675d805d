import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { EntryTile } from "./EntryTile";
import type { DayPlan, Entry } from "./planDays";
import { weekBands } from "./weekBands";

export interface DaysViewProps {
  plans: DayPlan[];
  /** The minute of the day to scroll to. */
  focus?: number;
  onOpen(entry: Entry): void;
}

/** The phone's week. Sessions at one time stand above each other, where a timeline would squeeze them. */
export function StackedWeek({ plans, focus, onOpen }: DaysViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const bands = weekBands(plans);
  const above = bands.filter(({ to }) => to <= (focus ?? 0));
  const focusTop = above.reduce((top, { from }) => top + (heights[from] ?? 0), 0);
  useEffect(() => scroller.current?.scrollTo({ y: focusTop, animated: false }), [focusTop]);

  return (
    <ScrollView ref={scroller} key={focus} contentContainerStyle={styles.week}>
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
          {cells.map((cell, day) => (
            <View key={day} style={styles.cell}>
              {cell.map((entry, position) => (
                <EntryTile key={position} entry={entry} isNarrow onOpen={onOpen} />
              ))}
            </View>
          ))}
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
