import type { PayStatement } from "@studiolo/contract/payroll/shapes";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { useStudio } from "../store/hooks";
import { useUndoPayout } from "./api";
import { TakeBackButton } from "./TakeBackButton";

export function PayoutsCard({ statement: { payouts } }: { statement: PayStatement }): ReactNode {
  const { studio, money } = useStudio();
  const undoPayout = useUndoPayout();
  if (payouts.length === 0) return null;
  return (
    <Card title="Payouts">
      <RowList>
        {payouts.map(({ id, amount, at, undoneAt }) => (
          <ListRow
            key={id}
            title={money(amount)}
            detail={momentText(at, studio.timeZone)}
            action={
              undoneAt ? (
                <StatusPill label="Undone" />
              ) : (
                <TakeBackButton
                  verb="Undo"
                  what={`the payout of ${money(amount)}`}
                  consequence="Do this only if it was entered by mistake. The amount goes back on the balance."
                  onAgree={() => undoPayout({ payoutId: id })}
                />
              )
            }
          />
        ))}
      </RowList>
    </Card>
  );
}
