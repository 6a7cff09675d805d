import type { Absence } from "@studiolo/contract/closures/routes";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { DateTimeBox } from "../components/forms/DateTimeBox";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SelectBox } from "../components/forms/SelectBox";
import { PickerPair } from "../schedule/PickerPair";

interface AbsenceCardProps {
  team: StaffMember[];
  value: Absence;
  problems: Partial<Record<keyof Absence, string[]>>;
  onChange(absence: Absence): void;
}

export function AbsenceCard({ team, value, problems, onChange }: AbsenceCardProps): ReactNode {
  const startOn = (from: string): void => onChange({ ...value, from, to: from > value.to ? from : value.to });
  return (
    <Card>
      <FieldFrame label="Who is away">
        <SelectBox
          spoken="Who is away"
          options={team.map(({ id, name }) => ({ value: id, label: name }))}
          value={value.staffId || undefined}
          onChange={(staffId) => onChange({ ...value, staffId })}
        />
      </FieldFrame>
      <PickerPair>
        <FieldFrame label="First day" error={problems.from?.[0]}>
          <DateTimeBox mode="date" spoken="First day" value={value.from} onChange={startOn} />
        </FieldFrame>
        <FieldFrame label="Last day" error={problems.to?.[0]}>
          <DateTimeBox
            mode="date"
            spoken="Last day"
            value={value.to}
            onChange={(to) => onChange({ ...value, to })}
          />
        </FieldFrame>
      </PickerPair>
    </Card>
  );
}
