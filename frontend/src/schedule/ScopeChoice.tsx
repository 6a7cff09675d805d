import type { Scope } from "@studiolo/contract/schedule/shapes";
import type { ReactNode } from "react";
import type { ChoiceProps, Option } from "../components/Chip";
import { Segments } from "../components/Segments";

const scopes: Option<Scope>[] = [
  { value: "one", label: "Only this one" },
  { value: "following", label: "This and following" },
];

export function ScopeChoice(choice: Pick<ChoiceProps<Scope>, "value" | "onChange">): ReactNode {
  return <Segments spoken="Which of the series" options={scopes} {...choice} />;
}
