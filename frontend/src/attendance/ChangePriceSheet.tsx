import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { priceChange } from "@studiolo/contract/attendance/routes";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { MoneyField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useStudio } from "../store/hooks";
import { useChangeBookingPrice } from "./api";

export function ChangePriceSheet({ row, onClose }: { row: RegisterRow; onClose(): void }): ReactNode {
  const { money } = useStudio();
  const changePrice = useChangeBookingPrice();
  const form = useEntryForm({
    schema: priceChange,
    defaults: { price: row.price, reason: "" },
    async onSubmit(change) {
      await changePrice({ ...change, bookingId: row.id });
      onClose();
      showToast(`The price is now ${money(change.price)}`);
    },
  });
  const price = form.watch("price");

  return (
    <Sheet
      title="Change price"
      lead={`${row.name}, this booking only`}
      isEdited={form.isEdited}
      onClose={onClose}
    >
      <MoneyField form={form} name="price" label="Price" />
      <TextField form={form} name="reason" label="Reason" hint="Kept in the change log." />
      {price < row.bill.paid && (
        <Banner
          tone="caution"
          text={`${money(row.bill.paid)} is paid, so ${money(row.bill.paid - price)} will be left to refund.`}
        />
      )}
      <SubmitButton
        form={form}
        label={Number.isNaN(price) ? "Set the price" : `Set the price to ${money(price)}`}
      />
    </Sheet>
  );
}
