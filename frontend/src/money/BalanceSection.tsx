import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePaymentPages } from "./api";
import { DebtCard } from "./DebtCard";
import { LineRow } from "./LineRow";
import { PaymentRow } from "./PaymentRow";
import { RefundVisitSheet } from "./RefundVisitSheet";

function ToRefundCard({ lines }: { lines: BalanceLine[] }): ReactNode {
  const mayRefund = useStudio().role === "manager";
  const [chosen, setChosen] = useState<BalanceLine>();
  return (
    <>
      {lines.length > 0 && (
        <Card title="To refund">
          <RowList>
            {lines.map((line) => (
              <LineRow
                key={line.id}
                line={line}
                press={mayRefund ? { spoken: "Refund", onPress: () => setChosen(line) } : undefined}
              />
            ))}
          </RowList>
          {!mayRefund && <Text kind="detail">A manager makes the refund.</Text>}
        </Card>
      )}
      {chosen && (
        <RefundVisitSheet
          bookingId={chosen.id}
          amount={chosen.amount}
          lead={`${chosen.title}, ${dateText(chosen.date)}`}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

function LatestPayments({ clientId }: { clientId: string }): ReactNode {
  const { role } = useStudio();
  const payments = usePaymentPages({ clientId, limit: 5 });
  const seeAll = {
    label: "See all",
    spoken: "See all payments",
    onPress: () => goTo("Payments", { clientId }),
  };
  if (payments.data?.length === 0) return null;
  return (
    <Card
      title={role === "manager" ? "Payments" : "Payments you took"}
      link={payments.hasMore ? seeAll : undefined}
    >
      <Loaded reading={payments}>
        {(items) => (
          <RowList>
            {items.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} withoutName />
            ))}
          </RowList>
        )}
      </Loaded>
    </Card>
  );
}

interface BalanceSectionProps {
  clientId: string;
  debtLines: BalanceLine[];
  refundLines: BalanceLine[];
}

/** The money on a client's card: what they owe, what the studio owes them, and what they have paid. */
export function BalanceSection({ clientId, debtLines, refundLines }: BalanceSectionProps): ReactNode {
  return (
    <>
      <DebtCard clientId={clientId} lines={debtLines} />
      <ToRefundCard lines={refundLines} />
      <LatestPayments clientId={clientId} />
    </>
  );
}
