import type { CardDetails } from "@studiolo/contract/clients/card";
import { newClient, type NewClient } from "@studiolo/contract/clients/routes";
import type { ReactNode } from "react";
import { useClientPages, useCreateClient } from "../cards/api";
import { cardFromQuery } from "../cards/cardFromQuery";
import { phoneText } from "../cards/phoneText";
import { Banner } from "../components/Banner";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { useSettled } from "../components/useSettled";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useUpdateClient } from "./api";

const shortestPhone = 8;

function ClientFields({ form, isLinked }: { form: EntryForm<NewClient>; isLinked?: boolean }): ReactNode {
  const emailHint = isLinked
    ? "The card stays with the account that holds it."
    : "Whoever signs in with this address finds this card’s bookings and passes.";
  return (
    <>
      <TextField form={form} name="name" label="Name" kind="name" />
      <TextField form={form} name="phone" label="Phone" kind="phone" optional />
      <TextField form={form} name="email" label="E-mail" kind="email" optional hint={emailHint} />
      <TextField form={form} name="note" label="Note" kind="paragraph" hint="Only staff see it." />
    </>
  );
}

/** Families share a phone, so this warns and does not refuse. */
function SamePhoneWarning({ phone }: { phone: string }): ReactNode {
  const query = useSettled(phone);
  const isWhole = query.replace(/\D/g, "").length >= shortestPhone;
  const [other] = useClientPages(isWhole ? { query, limit: 1 } : null).data ?? [];
  return other && <Banner tone="caution" text={`${other.name} already has a card with this phone.`} />;
}

export function AddClientSheet({ query, onClose }: { query: string; onClose(): void }): ReactNode {
  const { words, role } = useStudio();
  const createClient = useCreateClient();
  const form = useEntryForm({
    schema: newClient,
    defaults: cardFromQuery(query),
    async onSubmit(values) {
      const { id: clientId, name } = await createClient(values);
      onClose();
      if (role === "manager") goTo("ClientCard", { clientId });
      else showToast(`${name} was added, and shows here once booked with you`);
    },
  });
  return (
    <Sheet title={`New ${words.client}`} isEdited={form.isEdited} onClose={onClose}>
      <ClientFields form={form} />
      <SamePhoneWarning phone={form.watch("phone") ?? ""} />
      <SubmitButton form={form} label={`Add ${words.client}`} />
    </Sheet>
  );
}

export function EditClientSheet({ card, onClose }: { card: CardDetails; onClose(): void }): ReactNode {
  const { id: clientId, name, phone, email, note } = card;
  const updateClient = useUpdateClient();
  const form = useEntryForm({
    schema: newClient,
    defaults: { name, phone: phone && phoneText(phone), email, note },
    async onSubmit(_values, changes) {
      await updateClient({ ...changes, clientId });
      onClose();
      showToast("Card saved");
    },
  });
  return (
    <Sheet title="Edit card" isEdited={form.isEdited} onClose={onClose}>
      <ClientFields form={form} isLinked={card.isLinked} />
      <SubmitButton form={form} label="Save card" />
    </Sheet>
  );
}
