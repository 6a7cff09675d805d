import type { DueTarget } from "@studiolo/contract/money/routes";
import { totalOf, type BalanceLine } from "@studiolo/contract/money/shapes";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Icon } from "../components/Icon";
import { Row } from "../components/layout";
import { RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { useWriteOffBalance } from "./api";
import { LineRow } from "./LineRow";
import { ReasonSheet } from "./ReasonSheet";
import { TakePaymentSheet } from "./TakePaymentSheet";

/** An opening balance is the oldest line, so a payment on the whole debt reaches it first. */
function targetOf(clientId: string, { kind, id }: BalanceLine): DueTarget {
  if (kind === "opening") return { clientId };
  return kind === "visit" ? { clientId, bookingId: id } : { clientId, passId: id };
}

export function DebtCard({ clientId, lines }: { clientId: string; lines: BalanceLine[] }): ReactNode {
  const { role, money } = useStudio();
  const writeOffBalance = useWriteOffBalance();
  const [paying, setPaying] = useState<DueTarget>();
  const [writingOff, setWritingOff] = useState<BalanceLine>();
  const opening = role === "manager" && lines.find(({ kind }) => kind === "opening");

  return (
    <Card title="Balance" testID="balance">
      {lines.length === 0 ? (
        <Row>
          <Icon name="check-circle" ink="good" />
          <Text kind="strong">Nothing owed</Text>
        </Row>
      ) : (
        <>
          <Row spread wrap>
            <Text kind="title" ink="danger">{`Owes ${money(totalOf(lines))}`}</Text>
            <Button label="Take payment" small onPress={() => setPaying({ clientId })} />
          </Row>
          <RowList>
            {lines.map((line) => (
              <LineRow
                key={line.id}
                line={line}
                press={{ spoken: "Pay", onPress: () => setPaying(targetOf(clientId, line)) }}
              />
            ))}
          </RowList>
        </>
      )}
      {opening && (
        <Button
          label="Write off the opening balance"
          kind="quiet"
          small
          onPress={() => setWritingOff(opening)}
        />
      )}
      {paying && <TakePaymentSheet {...paying} onClose={() => setPaying(undefined)} />}
      {writingOff && (
        <ReasonSheet
          title="Write off the opening balance"
          text="It will no longer be owed. Nothing is added to the revenue."
          buttonLabel={`Write off ${money(writingOff.amount)}`}
          doneText="Written off"
          onConfirm={(reason) => writeOffBalance({ balanceId: writingOff.id, reason })}
          onClose={() => setWritingOff(undefined)}
        />
      )}
    </Card>
  );
}
