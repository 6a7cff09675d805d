import type { PayStatement, RateLine } from "@studiolo/contract/payroll/shapes";
import { capitalised, countText, durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { useStudio, type ActiveStudio } from "../store/hooks";
import { palette } from "../theme";

function lineText({ rate, sessions, minutes, visitValue }: RateLine, { money, words }: ActiveStudio): string {
  switch (rate?.rateType) {
    case "session":
      return `${countText(sessions, words.session, words.sessions)} × ${money(rate.rate)}`;
    case "hour":
      return `${durationText(minutes)} at ${money(rate.rate)} an hour`;
    case "percent":
      return `${rate.rate}% of ${money(Math.round(visitValue))} in visits`;
    case undefined:
      return `${durationText(minutes)} with no rate set`;
  }
}

export function BreakdownCard({ statement }: { statement: PayStatement }): ReactNode {
  const studio = useStudio();
  const { money } = studio;
  const { lines, entries, total, carried, paid, balance } = statement;
  const adjustments = entries.filter(({ kind }) => kind !== "desk");
  return (
    <Card title="How it adds up" testID="pay-breakdown">
      {lines.map((line) => (
        <Fact
          key={line.rate?.id ?? "no rate"}
          label={lineText(line, studio)}
          value={money(line.amount)}
          ink={line.rate ? undefined : "caution"}
        />
      ))}
      {adjustments.map(({ id, kind, amount, reason }) => (
        <Fact
          key={id}
          label={`${capitalised(kind)}: ${reason}`}
          value={money(kind === "bonus" ? amount : -amount)}
        />
      ))}
      {lines.length + adjustments.length > 0 && <View style={styles.rule} />}
      <Fact label="Total" value={money(total)} />
      {carried > 0 && <Fact label="Overpaid earlier" value={money(-carried)} />}
      {paid > 0 && <Fact label="Paid out" value={money(-paid)} />}
      <View style={styles.rule} />
      <Fact label="Balance" value={money(balance)} ink={balance < 0 ? "danger" : "navy"} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: palette.line },
});
