import type { NewService } from "@studiolo/contract/services/routes";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ChoiceField, ChoicesField } from "../components/forms/ChoiceField";
import { MoneyField, NumberField } from "../components/forms/NumberField";
import { TextField } from "../components/forms/TextField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";

const kindOptions = [
  { value: "group", label: "Group" },
  { value: "appointment", label: "One-to-one" },
];

export function ServiceFields({ form }: { form: EntryForm<NewService> }): ReactNode {
  const { words } = useStudio();
  const team = useStaff({});
  const isGroup = form.watch("kind") === "group";
  return (
    <>
      <Card title="What it is">
        <TextField form={form} name="name" label="Name" />
        <ChoiceField
          form={form}
          name="kind"
          label="Kind"
          look="segments"
          options={kindOptions}
          onChosen={(kind) => kind === "appointment" && form.setValue("capacity", 1)}
          hint={
            isGroup
              ? `${words.Clients} book a place in the ${words.sessions} that you schedule.`
              : `${words.Clients} pick any free time in a ${words.trainer}'s working hours.`
          }
        />
        <SideBySide always>
          <NumberField form={form} name="durationMin" label="Length" unit="min" />
          <MoneyField form={form} name="price" label="Price" />
        </SideBySide>
        {isGroup && <NumberField form={form} name="capacity" label="Places" />}
        <TextField
          form={form}
          name="description"
          label="Description"
          kind="paragraph"
          hint="Shown on your website."
        />
      </Card>
      <Card title="Scheduling">
        <SideBySide always>
          <NumberField
            form={form}
            name="cleanupMin"
            label="Clean-up time"
            unit="min"
            hint="Kept free afterwards."
          />
          {!isGroup && <NumberField form={form} name="stepMin" label="Offer a start every" unit="min" />}
        </SideBySide>
        <Loaded reading={team}>
          {({ items }) =>
            items.length > 1 && (
              <ChoicesField
                form={form}
                name="staffIds"
                label="Who offers it"
                hint="With nobody chosen, everyone does."
                options={items.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )
          }
        </Loaded>
      </Card>
    </>
  );
}
