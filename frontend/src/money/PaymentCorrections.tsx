import type { PaymentDetail } from "@studiolo/contract/money/shapes";
import { voidObstacle } from "@studiolo/contract/money/voidObstacle";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { useStudio } from "../store/hooks";
import { useRefundPayment, useVoidPayment } from "./api";
import { ReasonSheet } from "./ReasonSheet";
import { RefundSheet } from "./RefundSheet";

export function PaymentCorrections({ payment }: { payment: PaymentDetail }): ReactNode {
  const { role, today, money } = useStudio();
  const voidPayment = useVoidPayment();
  const refundPayment = useRefundPayment();
  const [openSheet, setOpenSheet] = useState<"void" | "refund">();
  const close = (): void => setOpenSheet(undefined);

  const paymentId = payment.id;
  const kind = payment.refundOfId ? "refund" : "payment";
  const refundable = payment.voided ? 0 : payment.amount - payment.refunded;
  const mayRefund = role === "manager" && refundable > 0;
  const obstacle = voidObstacle(payment, role, today);
  const mayVoid = obstacle === null;

  return (
    <>
      {obstacle === "refund_ended_pass" && (
        <Banner text="This refund ended the pass. If it was a mistake, open the pass and undo the refund there." />
      )}
      {(mayRefund || mayVoid) && (
        <Card title="Correct it">
          <RowList>
            {mayRefund && (
              <ListRow
                icon="corner-up-left"
                title="Refund"
                detail="You are giving money back"
                onPress={() => setOpenSheet("refund")}
              />
            )}
            {mayVoid && (
              <ListRow
                icon="slash"
                title="Void"
                detail="It was entered by mistake"
                onPress={() => setOpenSheet("void")}
              />
            )}
          </RowList>
        </Card>
      )}
      {openSheet === "void" && (
        <ReasonSheet
          title={`Void this ${kind}`}
          text={`It stays in the list, struck out, but no longer counts towards ${dateText(payment.date)} or the balance of ${payment.clientName}.`}
          buttonLabel={`Void ${money(Math.abs(payment.amount))}`}
          doneText="Voided"
          onConfirm={(reason) => voidPayment({ paymentId, reason })}
          onClose={close}
        />
      )}
      {openSheet === "refund" && (
        <RefundSheet
          title="Refund this payment"
          lead={`${payment.clientName} · ${payment.purpose}`}
          suggested={refundable}
          mayBeOnline={payment.method === "online"}
          onRefund={(request) => refundPayment({ ...request, paymentId })}
          onClose={close}
        >
          {payment.lines.some((line) => line.kind === "pass") && (
            <Banner text="This does not end the pass. To end it too, open the pass and refund it there." />
          )}
        </RefundSheet>
      )}
    </>
  );
}
