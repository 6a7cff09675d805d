import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import type { NewService } from "@studiolo/contract/services/routes";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ChoiceField, ChoicesField } from "../components/forms/ChoiceField";
import { MoneyField, NumberField } from "../components/forms/NumberField";
import { TextField } from "../components/forms/TextField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { useTeam } from "../staff/api";
import { useStudio } from "../store/hooks";

const kindOptions = [
  { value: "group", label: "Group" },
  { value: "appointment", label: "One-to-one" },
];

/** Someone who has left the team is listed for as long as the saved service names them, so that they can be unticked. */
function OfferedByField({ form }: { form: EntryForm<NewService> }): ReactNode {
  const team = useTeam({});
  const savedIds = form.formState.defaultValues?.staffIds ?? [];
  const people = team.data?.items.filter(({ id, removedAt }) => !removedAt || savedIds.includes(id)) ?? [];
  const staffIds = form.watch("staffIds") ?? [];
  const isOffered = people.some(({ id, removedAt }) => !removedAt && isOfferedBy({ staffIds }, id));
  return (
    <Loaded reading={team}>
      {() =>
        people.length > 1 && (
          <ChoicesField
            form={form}
            name="staffIds"
            label="Who offers it"
            hint={
              isOffered
                ? "With nobody chosen, everyone does."
                : "Nobody on the team offers it. Choose who does."
            }
            options={people.map(({ id, name, removedAt }) => ({
              value: id,
              label: removedAt ? `${name} (left)` : name,
            }))}
          />
        )
      }
    </Loaded>
  );
}

export function ServiceFields({ form }: { form: EntryForm<NewService> }): ReactNode {
  const { words } = useStudio();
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
        <OfferedByField form={form} />
      </Card>
    </>
  );
}
