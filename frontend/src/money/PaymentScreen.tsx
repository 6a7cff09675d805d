import type { BalanceLine, PaymentDetail } from "@studiolo/contract/money/shapes";
import { methodLabels } from "@studiolo/contract/money/wording";
import { timeOf } from "@studiolo/contract/time";
import { dateText, momentText } from "@studiolo/contract/wording";
import type { ComponentProps, ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { goTo, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePayment } from "./api";
import { LineRow } from "./LineRow";
import { PaymentCorrections } from "./PaymentCorrections";
import { PaymentRow } from "./PaymentRow";

function linkOf({ kind, id }: BalanceLine): ComponentProps<typeof LineRow>["press"] {
  return kind === "pass"
    ? { spoken: "Open pass", onPress: () => goTo("PassDetail", { passId: id }) }
    : undefined;
}

function PaymentFacts({ payment }: { payment: PaymentDetail }): ReactNode {
  const { timeZone } = useStudio().studio;
  const { clientId, clientName, refundOfId, takenByName, reason, voided } = payment;
  return (
    <Card>
      {voided && (
        <Banner
          tone="caution"
          icon="slash"
          text={`Voided by ${voided.byName} on ${momentText(voided.at, timeZone)}: ${voided.reason}`}
        />
      )}
      <ListRow
        title={clientName}
        leading={<Avatar name={clientName} />}
        onPress={() => goTo("ClientCard", { clientId })}
      />
      <Fact label="When" value={`${dateText(payment.date)}, ${timeOf(payment.at, timeZone)}`} />
      <Fact label="Method" value={methodLabels[payment.method]} />
      {takenByName !== null && <Fact label={refundOfId ? "Given by" : "Taken by"} value={takenByName} />}
      {reason !== null && <Fact label="Reason" value={reason} />}
      <ZoneNote timeZone={timeZone} />
    </Card>
  );
}

function PaymentRecord({ payment }: { payment: PaymentDetail }): ReactNode {
  const { refundOfId, lines, refunds } = payment;
  const original = refundOfId
    ? { label: "Original payment", onPress: () => goTo("Payment", { paymentId: refundOfId }) }
    : undefined;
  return (
    <>
      <PaymentFacts payment={payment} />
      <Card title={refundOfId ? "Refunded for" : "Paid for"} link={original}>
        <RowList>
          {lines.map((line) => (
            <LineRow key={line.id} line={line} press={linkOf(line)} />
          ))}
        </RowList>
      </Card>
      {refunds.length > 0 && (
        <Card title="Refunds">
          <RowList>
            {refunds.map((refund) => (
              <PaymentRow key={refund.id} payment={refund} withoutName />
            ))}
          </RowList>
        </Card>
      )}
      <PaymentCorrections payment={payment} />
    </>
  );
}

export function PaymentScreen(): ReactNode {
  const { money } = useStudio();
  const { paymentId } = useParams<"Payment">();
  const reading = usePayment({ paymentId });
  const { data } = reading;
  const title = data
    ? `${data.refundOfId ? "Refund" : "Payment"} of ${money(Math.abs(data.amount))}`
    : "Payment";
  return (
    <Page area="Money" title={title} onRefresh={reading.refetch} narrow>
      <Loaded reading={reading}>{(payment) => <PaymentRecord payment={payment} />}</Loaded>
    </Page>
  );
}
