import { byDayPart } from "@studiolo/contract/appointments/dayParts";
import type { WallTime } from "@studiolo/contract/time";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Chip } from "../components/Chip";
import { Column } from "../components/layout";
import { Text } from "../components/Text";
import { space } from "../theme";

const columnCounts = [8, 4, 3, 2];
const narrowestCell = 76;

interface TimeGridProps {
  times: WallTime[];
  value: WallTime | undefined;
  onChange(time: WallTime): void;
}

/** Four or eight to a line where they fit, so that quarter hours stand under each other. */
export function TimeGrid({ times, value, onChange }: TimeGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [columns, setColumns] = useState(4);
  const fitTo = (width: number): void =>
    setColumns(columnCounts.find((count) => width / count >= narrowestCell * fontScale) ?? 1);
  return (
    <Column
      role="radiogroup"
      aria-label="Time"
      onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout.width)}
    >
      {byDayPart(times).map(({ title, starts }) => (
        <Column key={title} gap="hair">
          <Text kind="caps">{title}</Text>
          <View style={styles.grid}>
            {starts.map((time) => (
              <View key={time} style={[styles.cell, { width: `${100 / columns}%` }]}>
                <Chip label={time} isChosen={time === value} onPress={() => onChange(time)} />
              </View>
            ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.hair },
  cell: { padding: space.hair },
});
