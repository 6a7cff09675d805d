import { deskMethods } from "@studiolo/contract/money/shapes";
import { passSale } from "@studiolo/contract/passes/routes";
import type { PassType } from "@studiolo/contract/passes/shapes";
import { lastValidDay } from "@studiolo/contract/passes/terms";
import { amount, day } from "@studiolo/contract/values";
import { dateText } from "@studiolo/contract/wording";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { z } from "zod";
import { Blank } from "../components/Blank";
import { DateField } from "../components/forms/DateField";
import { MoneyField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { deskMethodOptions } from "../money/labels";
import { MethodField } from "../money/MethodField";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePassTypes, useSellPass } from "./api";
import { PassTypeOptions } from "./PassTypeOptions";

const methodOptions = [...deskMethodOptions, { value: "later", label: "Later", icon: "clock" } as const];

const paymentForm = z
  .object({ amount, method: z.enum([...deskMethods, "later"]).optional() })
  .refine((payment) => payment.amount === 0 || payment.method, {
    path: ["method"],
    error: "Choose how it is paid",
  });
const saleForm = passSale
  .pick({ typeId: true, startsOn: true, price: true })
  .required()
  .extend({ payment: paymentForm });
type SaleForm = EntryForm<z.infer<typeof saleForm>>;

function SaleFields({ form, type }: { form: SaleForm; type: PassType }): ReactNode {
  const { money } = useStudio();
  const { getValues, setValue } = form;
  const { startsOn, price, payment } = form.watch();
  const paysLater = payment.method === "later";
  const suggested = useRef(payment.amount);
  useEffect(() => {
    const isTyped = !Object.is(getValues("payment.amount"), suggested.current);
    // Paying later hides the field, so nothing unreadable may be left in it.
    if (isTyped && !paysLater) return;
    suggested.current = price;
    setValue("payment.amount", price);
  }, [getValues, setValue, price, paysLater]);

  const paidNow = paysLater ? 0 : payment.amount;
  const expiry = day.safeParse(startsOn).success && dateText(lastValidDay(startsOn, type.validDays));
  return (
    <>
      <DateField
        form={form}
        name="startsOn"
        label="Starts on"
        hint={expiry ? `Valid until ${expiry}.` : undefined}
      />
      <SideBySide always>
        <MoneyField form={form} name="price" label="Price" />
        {!paysLater && <MoneyField form={form} name="payment.amount" label="Paid now" />}
      </SideBySide>
      <MethodField
        form={form}
        name="payment.method"
        label="Paid by"
        options={methodOptions}
        hint={paidNow < price ? `${money(price - paidNow)} will still be due.` : undefined}
      />
      <SubmitButton
        form={form}
        label={paidNow > 0 ? `Sell and take ${money(paidNow)}` : "Sell without payment"}
      />
    </>
  );
}

interface SellPassSheetProps {
  clientId: string;
  clientName: string;
  onClose(): void;
  onSold?(): void;
}

export function SellPassSheet({ clientId, clientName, onClose, onSold }: SellPassSheetProps): ReactNode {
  const { today } = useStudio();
  const types = usePassTypes({});
  const sellPass = useSellPass();
  const form = useEntryForm({
    schema: saleForm,
    defaults: { startsOn: today, price: 0, payment: { amount: 0 } },
    async onSubmit({ payment: { method, amount: paid }, ...sale }) {
      const payment = method && method !== "later" ? { method, amount: paid } : undefined;
      const pass = await sellPass({ ...sale, clientId, payment });
      showToast(`Sold: ${pass.name}`);
      onClose();
      onSold?.();
    },
  });
  const onSale = types.data?.items.filter(({ archived }) => !archived) ?? [];
  const typeId = form.watch("typeId");
  const chosen = onSale.find(({ id }) => id === typeId);

  function choose({ id, price }: PassType): void {
    if (id === typeId) return;
    form.setValue("typeId", id);
    form.setValue("price", price);
  }

  const onlyType = onSale.length === 1 ? onSale[0] : undefined;
  const chooseOnlyType = useEffectEvent(() => onlyType && !chosen && choose(onlyType));
  useEffect(() => void chooseOnlyType(), [onlyType?.id]);

  function setUpPasses(): void {
    onClose();
    goTo("PassTypes");
  }

  return (
    <Sheet title="Sell a pass" lead={clientName} isEdited={form.isEdited} onClose={onClose}>
      <Loaded reading={types}>
        {() =>
          onSale.length === 0 ? (
            <Blank
              icon="credit-card"
              title="No passes on sale yet"
              actions={[{ label: "Set up passes", onPress: setUpPasses }]}
            />
          ) : (
            <PassTypeOptions types={onSale} chosenId={typeId} onChoose={choose} />
          )
        }
      </Loaded>
      {chosen && <SaleFields form={form} type={chosen} />}
    </Sheet>
  );
}
