import { breaksPerDay } from "@studiolo/contract/availability/workingWeek";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { Button } from "../components/Button";
import { TimeField } from "../components/forms/DateField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { IconButton } from "../components/IconButton";
import { Column, Row, SideBySide } from "../components/layout";
import { Text } from "../components/Text";
import type { HoursValues } from "./hoursForm";

const usualBreak = { from: "13:00", to: "14:00" };

export function BreakFields({ form }: { form: EntryForm<HoursValues> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "breaks" });
  return (
    <Column gap="tight">
      {fields.map(({ id }, position) => (
        <Column key={id} gap="none" role="group" aria-label={`Break ${position + 1}`}>
          <Row spread>
            <Text kind="caps">Break {position + 1}</Text>
            <IconButton
              bare
              icon="trash-2"
              spoken={`Remove break ${position + 1}`}
              onPress={() => remove(position)}
            />
          </Row>
          <SideBySide always>
            <TimeField form={form} name={`breaks.${position}.from`} label="Starts" />
            <TimeField form={form} name={`breaks.${position}.to`} label="Ends" />
          </SideBySide>
        </Column>
      ))}
      {fields.length < breaksPerDay && (
        <Row>
          <Button small kind="secondary" icon="plus" label="Add a break" onPress={() => append(usualBreak)} />
        </Row>
      )}
    </Column>
  );
}
