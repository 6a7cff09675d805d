import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import type { Service } from "@studiolo/contract/services/routes";
import type { ReactNode } from "react";
import { useStaff } from "../staff/api";
import { PersonChoice } from "../staff/PersonChoice";
import { useStudio } from "../store/hooks";

const anyone = { id: "anyone", name: "Anyone" };

interface MasterChoiceProps {
  service: Pick<Service, "staffIds">;
  trainerId: string | undefined;
  onChange(trainerId: string | undefined): void;
}

/** Draws nothing where only one person offers the service. */
export function MasterChoice({ service, trainerId, onChange }: MasterChoiceProps): ReactNode {
  const { words } = useStudio();
  const team = useStaff({}).data?.items ?? [];
  const masters = team.filter(({ id }) => isOfferedBy(service, id));
  const isChoiceGone = trainerId !== undefined && !masters.some(({ id }) => id === trainerId);
  if (team.length === 0 || (masters.length < 2 && !isChoiceGone)) return null;
  return (
    <PersonChoice
      spoken={words.Trainer}
      people={[anyone, ...masters]}
      value={trainerId ?? anyone.id}
      onChange={(id) => onChange(id === anyone.id ? undefined : id)}
    />
  );
}
