import { monthsLater } from "@studiolo/contract/payroll/months";
import type { PayStatement } from "@studiolo/contract/payroll/shapes";
import { countText, durationText, monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { Column } from "../components/layout";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";

export function BalanceCard({ statement }: { statement: PayStatement }): ReactNode {
  const { money, words } = useStudio();
  const { month, balance, shifts, sessions, minutes } = statement;
  const work = [
    countText(shifts, "shift"),
    countText(sessions, words.session, words.sessions),
    durationText(minutes),
  ];
  return (
    <Card dark title={balance < 0 ? "Overpaid" : "Still to be paid"} testID="pay-balance">
      <Column gap="hair">
        <Text kind="display" ink="white">
          {money(Math.abs(balance))}
        </Text>
        <Text ink="onNavy">{shifts > 0 ? work.join(" · ") : "No shifts this month"}</Text>
        {balance < 0 && <Text ink="onNavy">It is carried into {monthText(monthsLater(month, 1))}.</Text>}
      </Column>
    </Card>
  );
}
