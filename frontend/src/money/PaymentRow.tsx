import type { Payment } from "@studiolo/contract/money/shapes";
import { methodLabels } from "@studiolo/contract/money/wording";
import { dateText, momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { Amount } from "./Amount";

function purposeText({ voided, refundOfId, purpose }: Payment): string {
  if (voided) return `Voided: ${purpose}`;
  return refundOfId ? `Refund: ${purpose}` : purpose;
}

/** `withoutName` is for lists that hold one client's payments. */
export function PaymentRow({ payment, withoutName }: { payment: Payment; withoutName?: boolean }): ReactNode {
  const { studio, today, money } = useStudio();
  const isThisYear = payment.date.slice(0, 4) === today.slice(0, 4);
  const when = isThisYear ? momentText(payment.at, studio.timeZone) : dateText(payment.date);
  const howAndWhen = `${methodLabels[payment.method]} · ${when}`;
  const purpose = purposeText(payment);
  const amount = money(payment.amount);
  return (
    <ListRow
      title={withoutName ? purpose : payment.clientName}
      detail={withoutName ? undefined : purpose}
      spoken={`${amount}, ${payment.clientName}, ${purpose}, ${howAndWhen}`}
      trailing={
        <Amount text={amount} ink={payment.refundOfId ? "danger" : "text"} isVoid={payment.voided !== null} />
      }
      onPress={() => goTo("Payment", { paymentId: payment.id })}
    >
      <Text kind="detail" ink="faint">
        {howAndWhen}
      </Text>
    </ListRow>
  );
}
