import { paymentMethods } from "@studiolo/contract/money/shapes";
import { rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Chips } from "../components/Chip";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { ZoneNote } from "../components/ZoneNote";
import { goTo, useParams } from "../navigation/goTo";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";
import { usePaymentPages } from "./api";
import { methodOption } from "./labels";
import { PaymentRow } from "./PaymentRow";

const methodOptions = [{ value: undefined, label: "All" }, ...paymentMethods.map(methodOption)];

export function PaymentsScreen(): ReactNode {
  const { studio } = useStudio();
  const filter = useParams<"Payments">();
  const { from, to, takenById, clientId } = filter;
  const payments = usePaymentPages(filter);
  const taker = useStaff(takenById ? {} : null).data?.items.find(({ id }) => id === takenById);
  const scope = [
    clientId && payments.data?.[0]?.clientName,
    from && to && rangeText({ from, to }),
    taker && `taken by ${taker.name}`,
  ].filter(Boolean);

  return (
    <Page area="Money" title="Payments" lead={scope.join(", ") || undefined} narrow fixed>
      <Chips
        spoken="Method"
        options={methodOptions}
        value={filter.method}
        onChange={(method) => goTo("Payments", { ...filter, method })}
        scrolls
      />
      <ZoneNote timeZone={studio.timeZone} />
      <PagedList
        pages={payments}
        keyOf={({ id }) => id}
        row={(payment) => <PaymentRow payment={payment} withoutName={clientId !== undefined} />}
        blank={
          <Blank
            icon="inbox"
            title="No payments here"
            text={filter.method || from ? "Try another method or period." : "They appear as they are taken."}
          />
        }
      />
    </Page>
  );
}
