import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { billText } from "@studiolo/contract/money/wording";
import type { ReactNode } from "react";
import { CallButton } from "../cards/CallButton";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import type { OpenTask } from "./bookingTask";

export function CancelledBookingsCard({
  rows,
  openTask,
}: {
  rows: RegisterRow[];
  openTask: OpenTask;
}): ReactNode {
  const { role, studio } = useStudio();
  if (rows.length === 0) return null;
  return (
    <Card title="Cancelled bookings">
      <RowList>
        {rows.map(({ id, clientId, name, phone, bill }) => (
          <ListRow
            key={id}
            title={name}
            detail={billText(bill, studio.currency)}
            onPress={role === "manager" ? () => goTo("ClientCard", { clientId }) : undefined}
            action={
              role === "manager" && bill.toRefund > 0 ? (
                <Button
                  label="Refund"
                  spoken={`Refund ${name}`}
                  kind="secondary"
                  small
                  onPress={() => openTask(id, "refund")}
                />
              ) : (
                <CallButton name={name} phone={phone} />
              )
            }
          />
        ))}
      </RowList>
    </Card>
  );
}
