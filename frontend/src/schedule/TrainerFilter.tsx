import type { ReactNode } from "react";
import { Chips } from "../components/Chip";
import { SelectBox } from "../components/forms/SelectBox";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";

const everyone = "everyone";
const mostChips = 12;

interface TrainerFilterProps {
  trainerId?: string;
  onChange(trainerId: string | undefined): void;
}

export function TrainerFilter({ trainerId, onChange }: TrainerFilterProps): ReactNode {
  const { words } = useStudio();
  const team = useStaff({}).data?.items ?? [];
  if (team.length < 2 && !trainerId) return null;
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
}
