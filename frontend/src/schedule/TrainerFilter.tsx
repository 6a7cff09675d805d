import type { StaffMember } from "@studiolo/contract/staff/routes";
import { memo, type ReactNode } from "react";
import { Chips } from "../components/Chip";
import { SelectBox } from "../components/forms/SelectBox";
import { useStudio } from "../store/hooks";

const everyone = "everyone";
const mostChips = 12;

interface TrainerFilterProps {
  team: StaffMember[];
  trainerId?: string;
  onChange(trainerId: string | undefined): void;
}

export const TrainerFilter = memo(function TrainerFilter({
  team,
  trainerId,
  onChange,
}: TrainerFilterProps): ReactNode {
  const { words } = useStudio();
  const choice = {
    spoken: words.Trainer,
    options: [
      { value: everyone, label: "Everyone" },
      ...team.map(({ id, name }) => ({ value: id, label: name })),
    ],
    value: trainerId ?? everyone,
    onChange: (value: string) => onChange(value === everyone ? undefined : value),
  };
  return team.length > mostChips ? <SelectBox {...choice} /> : <Chips {...choice} scrolls />;
});
