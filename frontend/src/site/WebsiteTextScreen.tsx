import { websiteText, type WebsiteText } from "@studiolo/contract/site/routes";
import { usualText } from "@studiolo/contract/site/usualText";
import type { ReactNode } from "react";
import { phoneText } from "../cards/phoneText";
import { Card } from "../components/Card";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { useEntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { goBack } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useUpdateWebsite, useWebsite } from "./api";

const header = { area: "Website", title: "Text and contacts", narrow: true };

function WebsiteTextForm({ text }: { text: WebsiteText }): ReactNode {
  const usual = usualText[useStudio().studio.field];
  const updateWebsite = useUpdateWebsite();
  const form = useEntryForm({
    schema: websiteText,
    defaults: { ...text, phone: text.phone && phoneText(text.phone) },
    async onSubmit(_values, changes) {
      await updateWebsite(changes);
      showToast("Your website is updated");
      goBack();
    },
  });
  useAskBeforeLeaving(form);

  return (
    <Page {...header} footer={<SubmitButton form={form} label="Save and publish" />}>
      <Card title="Text">
        <TextField
          form={form}
          name="tagline"
          label="Headline"
          kind="paragraph"
          optional
          placeholder={usual.tagline}
          hint="Stands under your name, and in shared links."
        />
        <TextField
          form={form}
          name="about"
          label="About you"
          numberOfLines={8}
          kind="paragraph"
          optional
          placeholder="What you do, for whom, and what a first visit is like."
        />
      </Card>
      <Card title="Contacts">
        <SideBySide>
          <TextField form={form} name="address" label="Address" kind="paragraph" optional />
          <TextField form={form} name="hours" label="Opening hours" kind="paragraph" optional />
        </SideBySide>
        <SideBySide>
          <TextField form={form} name="phone" label="Phone" kind="phone" optional />
          <TextField form={form} name="email" label="E-mail" kind="email" optional />
        </SideBySide>
        <TextField
          form={form}
          name="link"
          label="Social profile"
          kind="exact"
          optional
          hint="Its web address."
        />
      </Card>
    </Page>
  );
}

export function WebsiteTextScreen(): ReactNode {
  const website = useWebsite({});
  if (website.data) return <WebsiteTextForm text={website.data} />;
  return (
    <Page {...header}>
      <Loaded reading={website}>{() => null}</Loaded>
    </Page>
  );
}
