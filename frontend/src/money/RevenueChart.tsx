import { totalOf, type Revenue } from "@studiolo/contract/money/shapes";
import { rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { WeekWide } from "../components/WeekWide";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { palette, space } from "../theme";
import { chartBars, type Bar } from "./chartBars";

const plotHeight = 132;
const thinnestBar = 3;

function colourOf({ amount, isInPeriod }: Bar): string {
  if (amount < 0) return palette.danger;
  return isInPeriod ? palette.cyan : palette.navyTint;
}

/** A day on which refunds outweigh payments shows as a red sliver. */
function DayBar({ bar, highest }: { bar: Bar; highest: number }): ReactNode {
  const heightOf = (amount: number): number =>
    amount && Math.max(thinnestBar, (amount / highest) * plotHeight);
  return (
    <View style={styles.day}>
      <View style={[styles.bar, styles.earlier, { height: heightOf(bar.earlier) }]} />
      <View style={[styles.bar, { height: heightOf(bar.amount), backgroundColor: colourOf(bar) }]} />
    </View>
  );
}

export function RevenueChart({ revenue }: { revenue: Revenue }): ReactNode {
  const { money } = useStudio();
  const groups = chartBars(revenue);
  const amounts = groups.flatMap(({ bars }) => bars.flatMap(({ amount, earlier }) => [amount, earlier]));
  const highest = Math.max(0, ...amounts);
  return (
    <WeekWide>
      <Text kind="tiny" ink="faint" style={styles.scale}>
        {money(highest)}
      </Text>
      <View style={styles.groups}>
        {groups.map(({ label, range, bars }) => (
          <Tappable
            key={range.from}
            spoken={`${rangeText(range)}: ${money(totalOf(bars))}`}
            onPress={() => goTo("Payments", range)}
            style={[styles.group, { flex: bars.length }]}
          >
            <View style={styles.plot}>
              {bars.map((bar) => (
                <DayBar key={bar.date} bar={bar} highest={highest} />
              ))}
            </View>
            <Text kind="tiny" align="center">
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </WeekWide>
  );
}

const styles = StyleSheet.create({
  scale: { paddingBottom: 2 },
  groups: { flexDirection: "row", borderTopWidth: 1, borderColor: palette.line },
  group: { gap: space.hair },
  plot: {
    flexDirection: "row",
    height: plotHeight + 1,
    borderBottomWidth: 1,
    borderColor: palette.inputEdge,
  },
  day: { flex: 1, alignItems: "center" },
  bar: { position: "absolute", bottom: 0, width: "52%", borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  earlier: { width: "84%", backgroundColor: palette.navyTint },
});
