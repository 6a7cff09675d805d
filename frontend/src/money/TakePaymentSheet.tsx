import { tender, type DueTarget } from "@studiolo/contract/money/routes";
import { totalOf, type BalanceLine, type Payment } from "@studiolo/contract/money/shapes";
import { useEffect, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { MoneyField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { Amount } from "./Amount";
import { useDues, usePassChoices, useTakePayment, useVoidPayment } from "./api";
import { deskMethodOptions } from "./labels";
import { LineRow } from "./LineRow";
import { MethodField } from "./MethodField";
import { PassChoices } from "./PassChoices";

// More would push the button off a phone's screen.
const linesShown = 3;

function DueLines({ lines }: { lines: BalanceLine[] }): ReactNode {
  const { money } = useStudio();
  const shown = lines.length > linesShown ? lines.slice(0, linesShown - 1) : lines;
  const rest = lines.slice(shown.length);
  return (
    <Card>
      <RowList>
        {shown.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
        {rest.length > 0 && (
          <ListRow title={`${rest.length} more`} trailing={<Amount text={money(totalOf(rest))} />} />
        )}
      </RowList>
    </Card>
  );
}

export function TakePaymentSheet({ onClose, ...target }: DueTarget & { onClose(): void }): ReactNode {
  const { money } = useStudio();
  const { bookingId } = target;
  const dues = useDues(target);
  const passChoices = usePassChoices(bookingId ? { bookingId } : null).data?.items ?? [];
  const takePayment = useTakePayment();
  const voidPayment = useVoidPayment();
  const due = totalOf(dues.data?.lines ?? []);

  async function undo({ id: paymentId, amount, clientName }: Payment): Promise<void> {
    await voidPayment({ paymentId, reason: "Taken by mistake" });
    showToast(`Voided the ${money(amount)} from ${clientName}`);
  }

  const form = useEntryForm({
    schema: tender,
    defaults: { amount: due },
    async onSubmit(values) {
      const payment = await takePayment({ ...target, ...values });
      const action = { label: "Undo", onPress: () => undo(payment) };
      showToast(`Took ${money(payment.amount)} from ${payment.clientName}`, { action });
      onClose();
    },
  });
  const { reset } = form;
  const { dirtyFields } = form.formState;
  // Until one is typed, the amount follows what is due, which a colleague may be changing.
  useEffect(() => reset({ amount: due }, { keepDirtyValues: true, keepErrors: true }), [reset, due]);

  const amount = form.watch("amount");
  const isPartPayment = amount > 0 && amount < due;
  return (
    <Sheet title="Take payment" lead={dues.data?.clientName} isEdited={dirtyFields.amount} onClose={onClose}>
      <Loaded reading={dues}>
        {({ lines }) =>
          lines.length === 0 ? (
            <Blank icon="check" title="Nothing is due" actions={[{ label: "Done", onPress: onClose }]} />
          ) : (
            <>
              <DueLines lines={lines} />
              <MoneyField
                form={form}
                name="amount"
                label="Amount"
                hint={isPartPayment ? `${money(due - amount)} will still be due.` : undefined}
              />
              <MethodField form={form} name="method" label="Paid by" options={deskMethodOptions} />
              <SubmitButton form={form} label={amount > 0 ? `Take ${money(amount)}` : "Take payment"} />
              {bookingId && <PassChoices bookingId={bookingId} choices={passChoices} onUsed={onClose} />}
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
