import type { Service } from "@studiolo/contract/services/routes";
import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { DateField, TimeField } from "../../components/forms/DateField";
import { NumberField } from "../../components/forms/NumberField";
import { SideBySide } from "../../components/layout";
import { ZoneNote } from "../../components/ZoneNote";
import { useStudio } from "../../store/hooks";
import { PickerPair } from "../PickerPair";
import type { SessionForm } from "./useSessionForm";

interface SessionCardsProps {
  form: SessionForm;
  services: Service[];
  team: { id: string; name: string }[];
  /** A booked one-to-one visit has no capacity to set. */
  isAppointment?: boolean;
  onServiceChosen?(serviceId: string): void;
}

const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

export function SessionCards({
  form,
  services,
  team,
  isAppointment,
  onServiceChosen,
}: SessionCardsProps): ReactNode {
  const { studio, words, role } = useStudio();
  return (
    <>
      <Card title={role === "manager" ? "What and who" : "What"}>
        <SideBySide>
          <ChoiceField
            form={form}
            name="serviceId"
            label="Service"
            look="dropdown"
            options={services.map(toOption)}
            onChosen={onServiceChosen}
          />
          {role === "manager" && (
            <ChoiceField
              form={form}
              name="trainerId"
              label={words.Trainer}
              look="dropdown"
              options={team.map(toOption)}
            />
          )}
        </SideBySide>
      </Card>
      <Card title="When">
        <PickerPair>
          <DateField form={form} name="date" label="Date" />
          <TimeField form={form} name="time" label="Start" />
        </PickerPair>
        <SideBySide always>
          <NumberField form={form} name="durationMin" label="Length" unit="min" />
          {!isAppointment && <NumberField form={form} name="capacity" label="Places" />}
        </SideBySide>
        <ZoneNote timeZone={studio.timeZone} />
      </Card>
    </>
  );
}
