import { periodRange, periods, shiftPeriod } from "@studiolo/contract/money/periods";
import type { Revenue } from "@studiolo/contract/money/shapes";
import type { DayRange } from "@studiolo/contract/time";
import { capitalised } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../components/Card";
import { Row, SideBySide } from "../components/layout";
import { Pager } from "../components/Pager";
import { Segments } from "../components/Segments";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { palette } from "../theme";
import { periodText } from "./labels";
import { RevenueChart } from "./RevenueChart";

export type RevenueView = Pick<Revenue, "period" | "date">;

const periodOptions = periods.map((period) => ({ value: period, label: capitalised(period) }));

interface TotalProps {
  label: string;
  amount: number;
  range: DayRange;
  isEarlier?: boolean;
}

/** A period's figure, which is also the chart's legend. */
function Total({ label, amount, range, isEarlier }: TotalProps): ReactNode {
  const { money } = useStudio();
  return (
    <Tappable spoken={`${label}, ${money(amount)}`} onPress={() => goTo("Payments", range)}>
      <Row>
        <View style={[styles.swatch, isEarlier && styles.earlier]} />
        <Text kind="label">{label}</Text>
      </Row>
      <Text kind="title" ink={isEarlier ? "faint" : "text"}>
        {money(amount)}
      </Text>
    </Tappable>
  );
}

export function RevenueCard({
  revenue,
  onShow,
}: {
  revenue: Revenue;
  onShow(view: RevenueView): void;
}): ReactNode {
  const { today } = useStudio();
  const { period, date } = revenue;
  const range = periodRange(period, date);
  const step = (steps: number): RevenueView => {
    const shifted = shiftPeriod(period, date, steps);
    return { period, date: shifted > today ? today : shifted };
  };
  return (
    <Card holdsWeek testID="revenue">
      <SideBySide>
        <Segments
          spoken="Period"
          options={periodOptions}
          value={period}
          onChange={(next) => onShow({ period: next, date })}
        />
        <Pager
          title={periodText(period, date)}
          unit={period}
          isLast={range.to >= today}
          onStep={(steps) => onShow(step(steps))}
        />
      </SideBySide>
      <Row gap="loose" wrap>
        <Total label="Revenue" amount={revenue[period]} range={range} />
        <Total
          label={`The ${period} before`}
          amount={revenue.previous[period]}
          range={periodRange(period, step(-1).date)}
          isEarlier
        />
      </Row>
      <RevenueChart revenue={revenue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: palette.cyan },
  earlier: { backgroundColor: palette.navyTint },
});
