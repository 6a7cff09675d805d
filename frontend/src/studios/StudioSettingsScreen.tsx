import { studioChanges, type NewStudio } from "@studiolo/contract/studios/routes";
import { useEffect, type ReactNode } from "react";
import { Card } from "../components/Card";
import { NumberField } from "../components/forms/NumberField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { SwitchField } from "../components/forms/SwitchField";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { useAppServices } from "../device/services";
import { useStudio } from "../store/hooks";
import { useUpdateStudio } from "./api";
import { StudioFields } from "./StudioFields";

export function StudioSettingsScreen(): ReactNode {
  const { studio, words } = useStudio();
  const canTakePayment = Boolean(useAppServices().paymentSheet) || studio.onlinePayment;
  const updateStudio = useUpdateStudio();
  const form = useEntryForm({
    schema: studioChanges,
    defaults: studio,
    async onSubmit(_values, changes) {
      await updateStudio(changes);
      showToast("Settings saved");
    },
  });
  useAskBeforeLeaving(form);
  const { reset } = form;
  // At the start, the studio is as the device remembers it.
  useEffect(() => reset(studio, { keepDirtyValues: true }), [reset, studio]);

  return (
    <Page
      area="Studio"
      title="Studio settings"
      narrow
      footer={<SubmitButton form={form} label="Save settings" />}
    >
      <Card title="Booking">
        <NumberField
          form={form}
          name="cancelHours"
          label="Cancelling closes"
          unit="hours before the start"
          hint={`After that, ${words.clients} have to ask you.`}
        />
        <SwitchField
          form={form}
          name="autoConfirm"
          label="Confirm bookings automatically"
          hint="Otherwise a booking holds its place until you confirm it."
        />
        {canTakePayment && (
          <SwitchField
            form={form}
            name="onlinePayment"
            label="Sell passes online"
            hint={`${words.Clients} pay in the app.`}
          />
        )}
      </Card>
      <StudioFields form={form as unknown as EntryForm<NewStudio>} ownSlug={studio.slug} />
    </Page>
  );
}
