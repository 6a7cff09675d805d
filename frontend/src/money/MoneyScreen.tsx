import { periodRange, periods, type Period } from "@studiolo/contract/money/periods";
import type { Debtor, Payment } from "@studiolo/contract/money/shapes";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { Row, SideBySide } from "../components/layout";
import { RowList } from "../components/ListRow";
import { allOf, Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { StatTile, StatTiles } from "../components/StatTile";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { ExportButton } from "../exports/ExportButton";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useLargestDebts, useRevenue } from "./api";
import { DebtorRow } from "./DebtorRow";
import { PaymentRow } from "./PaymentRow";
import { RevenueBreakdown } from "./RevenueBreakdown";
import { RevenueCard, type RevenueView } from "./RevenueCard";

const tileLabels: Record<Period, { present: string; previous: string }> = {
  day: { present: "Today", previous: "Yesterday" },
  week: { present: "This week", previous: "Last week" },
  month: { present: "This month", previous: "Last month" },
};

function LargestDebts({ debtors }: { debtors: Debtor[] }): ReactNode {
  const seeAll = { label: "See all", spoken: "See all debts", onPress: () => goTo("Debtors") };
  if (debtors.length === 0) {
    return (
      <Card title="Largest debts">
        <Text ink="second">Nobody owes anything.</Text>
      </Card>
    );
  }
  return (
    <Card title="Largest debts" link={seeAll}>
      <RowList>
        {debtors.map((debtor) => (
          <DebtorRow key={debtor.id} debtor={debtor} />
        ))}
      </RowList>
    </Card>
  );
}

function RecentPayments({ payments }: { payments: Payment[] }): ReactNode {
  const { studio, words } = useStudio();
  const seeAll = { label: "See all", spoken: "See all payments", onPress: () => goTo("Payments") };
  if (payments.length === 0) {
    return (
      <Card title="Latest payments">
        <Text ink="second">{`No payments yet. Take one in ${words.aSession} or on a ${words.client}'s card.`}</Text>
      </Card>
    );
  }
  return (
    <Card title="Latest payments" link={seeAll}>
      <RowList>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowList>
      <ZoneNote timeZone={studio.timeZone} />
    </Card>
  );
}

export function MoneyScreen(): ReactNode {
  const { today, words, money } = useStudio();
  const present: RevenueView = { date: today, period: "week" };
  const [view, setView] = useState<RevenueView>();
  const overview = allOf({ revenue: useRevenue(present), debts: useLargestDebts({ limit: 5 }) });
  const charted = useRevenue(view ?? present, { keepPrevious: true });

  return (
    <Page area="Finance" title="Money" onRefresh={allOf({ overview, charted }).refetch}>
      <Loaded reading={overview}>
        {({ revenue, debts }) => (
          <>
            <StatTiles>
              {periods.map((period) => (
                <StatTile
                  key={period}
                  label={tileLabels[period].present}
                  value={money(revenue[period])}
                  detail={`${tileLabels[period].previous} ${money(revenue.previous[period])}`}
                  onPress={() => goTo("Payments", periodRange(period, today))}
                />
              ))}
              <StatTile
                label="Owed to you"
                value={money(debts.total)}
                detail={countText(debts.count, words.client, words.clients)}
                tone={debts.count > 0 ? "danger" : "good"}
                onPress={() => goTo("Debtors")}
              />
            </StatTiles>
            <Loaded reading={charted}>
              {(shown) => (
                <>
                  <RevenueCard revenue={shown} onShow={setView} />
                  <RevenueBreakdown revenue={shown} />
                </>
              )}
            </Loaded>
            <SideBySide>
              <LargestDebts debtors={debts.items} />
              <RecentPayments payments={revenue.recent} />
            </SideBySide>
            <Row wrap>
              <ExportButton kind="payments" />
              <ExportButton kind="bookings" />
            </Row>
          </>
        )}
      </Loaded>
    </Page>
  );
}
