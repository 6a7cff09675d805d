import type { PayStatement } from "@studiolo/contract/payroll/shapes";
import { useState, type ReactNode } from "react";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePayStatement } from "./api";
import { BalanceCard } from "./BalanceCard";
import { BreakdownCard } from "./BreakdownCard";
import { EntriesCard } from "./EntriesCard";
import { MonthSwitch, useShownMonth } from "./MonthSwitch";
import { PayoutsCard } from "./PayoutsCard";
import { PayoutSheet } from "./PayoutSheet";
import { RatesCard } from "./RatesCard";
import { WorkCards } from "./WorkCards";

function Statement({ statement }: { statement: PayStatement }): ReactNode {
  return (
    <SideBySide>
      <Column gap="base">
        <BalanceCard statement={statement} />
        <BreakdownCard statement={statement} />
        <PayoutsCard statement={statement} />
        <RatesCard statement={statement} />
      </Column>
      <Column gap="base">
        <EntriesCard statement={statement} />
        <WorkCards statement={statement} />
      </Column>
    </SideBySide>
  );
}

/** A manager opens anyone's statement and can change it. A trainer reads their own. */
export function StatementScreen(): ReactNode {
  const { role, staffId: ownId } = useStudio();
  const params = useParams<"PayStatement">();
  const isManager = role === "manager";
  const staffId = isManager ? params.staffId : ownId;
  const month = useShownMonth();
  const reading = usePayStatement(staffId ? { staffId, month } : null);
  const pay = reading.data;
  const [isPayingOut, setIsPayingOut] = useState(false);
  const payOut = { label: "Add payout", icon: "plus", onPress: () => setIsPayingOut(true) } as const;

  return (
    <Page
      area={isManager ? "Payroll" : "Finance"}
      title={isManager ? (pay?.name ?? "Statement") : "My pay"}
      action={isManager && pay && pay.balance > 0 ? payOut : undefined}
      onRefresh={reading.refetch}
    >
      <MonthSwitch />
      <Loaded reading={reading}>{(statement) => <Statement statement={statement} />}</Loaded>
      {pay && isPayingOut && <PayoutSheet pay={pay} month={month} onClose={() => setIsPayingOut(false)} />}
    </Page>
  );
}
