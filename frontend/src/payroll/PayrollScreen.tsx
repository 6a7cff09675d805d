import type { MonthPay } from "@studiolo/contract/payroll/shapes";
import { useState, type ReactNode } from "react";
import { Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { StatTile, StatTiles } from "../components/StatTile";
import { useLayout } from "../components/useLayout";
import { ExportButton } from "../exports/ExportButton";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePayroll } from "./api";
import { MonthSwitch, useShownMonth } from "./MonthSwitch";
import { PayoutSheet } from "./PayoutSheet";
import { PayCards, PayTable } from "./PayrollList";

function PayrollTotals({ items }: { items: MonthPay[] }): ReactNode {
  const { money } = useStudio();
  const sum = (amountOf: (pay: MonthPay) => number): string =>
    money(items.reduce((soFar, pay) => soFar + amountOf(pay), 0));
  return (
    <StatTiles>
      <StatTile label="Total" value={sum(({ total }) => total)} />
      <StatTile label="Paid out" value={sum(({ paid }) => paid)} tone="good" />
      <StatTile label="Left to pay" value={sum(({ balance }) => Math.max(0, balance))} tone="caution" />
    </StatTiles>
  );
}

export function PayrollScreen(): ReactNode {
  const month = useShownMonth();
  const payroll = usePayroll({ month });
  const [payeeId, setPayeeId] = useState<string>();
  const payee = payroll.data?.items.find(({ staffId }) => staffId === payeeId);
  const PayList = useLayout().hasSidebar ? PayTable : PayCards;

  return (
    <Page area="Finance" title="Payroll" onRefresh={payroll.refetch}>
      <MonthSwitch />
      <Loaded reading={payroll}>
        {({ items }) => (
          <>
            <PayrollTotals items={items} />
            <PayList
              items={items}
              onOpen={(staffId) => goTo("PayStatement", { staffId, month })}
              onPayOut={setPayeeId}
            />
            <Row>
              <ExportButton kind="payroll" />
            </Row>
          </>
        )}
      </Loaded>
      {payee && <PayoutSheet pay={payee} month={month} onClose={() => setPayeeId(undefined)} />}
    </Page>
  );
}
