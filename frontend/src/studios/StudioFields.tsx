import type { NewStudio } from "@studiolo/contract/studios/routes";
import { fields, vocabulary } from "@studiolo/contract/vocabulary";
import { capitalised } from "@studiolo/contract/wording";
import moment from "moment-timezone";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ChoiceField } from "../components/forms/ChoiceField";
import { TextField } from "../components/forms/TextField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { SlugField } from "./SlugField";

const fieldOptions = fields.map((value) => ({ value, label: capitalised(value) }));
const zoneOptions = moment.tz.names().map((value) => ({ value, label: value.replaceAll("_", " ") }));

/** The fields that registering and editing a studio share. */
export function StudioFields({ form, ownSlug }: { form: EntryForm<NewStudio>; ownSlug?: string }): ReactNode {
  const words = vocabulary[form.watch("field")];
  return (
    <>
      <Card title="The studio">
        <TextField form={form} name="name" label="Studio name" kind="name" />
        <ChoiceField
          form={form}
          name="field"
          label="Field"
          look="segments"
          options={fieldOptions}
          hint={`The app will speak of ${words.trainers}, ${words.sessions} and ${words.clients}.`}
        />
        <SlugField form={form} ownSlug={ownSlug} />
      </Card>
      <Card title="Region">
        <ChoiceField form={form} name="timeZone" label="Time zone" look="dropdown" options={zoneOptions} />
        <SideBySide always>
          <TextField
            form={form}
            name="currency"
            label="Currency"
            kind="exact"
            hint="Fixed after the first payment."
          />
          <TextField
            form={form}
            name="country"
            label="Country code"
            kind="exact"
            hint="For reading phone numbers."
          />
        </SideBySide>
      </Card>
    </>
  );
}
