import type { ReactNode } from "react";
import { Chips, type ChoiceProps } from "../components/Chip";
import { FieldFrame } from "../components/forms/FieldFrame";
import { SelectBox } from "../components/forms/SelectBox";

const mostChips = 5;

interface PersonChoiceProps extends Omit<ChoiceProps<string>, "options"> {
  people: { id: string; name: string }[];
}

/** Chips for a small team, and a dropdown for a larger one. */
export function PersonChoice({ people, ...choice }: PersonChoiceProps): ReactNode {
  const options = people.map(({ id, name }) => ({ value: id, label: name }));
  if (people.length <= mostChips) return <Chips {...choice} options={options} />;
  return (
    <FieldFrame label={choice.spoken}>
      <SelectBox {...choice} options={options} />
    </FieldFrame>
  );
}
