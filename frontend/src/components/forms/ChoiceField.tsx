import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Chip, Chips, type Option } from "../Chip";
import { Row } from "../layout";
import { Segments } from "../Segments";
import { FieldFrame, useField, type FieldProps } from "./FieldFrame";
import { SelectBox } from "./SelectBox";

interface OptionsFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
}

interface ChoiceFieldProps<Values extends FieldValues, Value> extends OptionsFieldProps<Values, Value> {
  /** A dropdown's values are strings. */
  look?: "chips" | "segments" | "dropdown";
  /** For filling in other fields after a choice. */
  onChosen?(value: Value): void;
}

const looks = { chips: Chips, segments: Segments, dropdown: SelectBox as typeof Segments };

/** One of several. */
export function ChoiceField<Values extends FieldValues, Value>({
  label,
  hint,
  options,
  look = "chips",
  onChosen,
  ...field
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { value, error, onChange } = useField<Value, Values>(field);
  const Choice = looks[look];

  function choose(next: Value): void {
    onChange(next);
    onChosen?.(next);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Choice spoken={label} options={options} value={value} onChange={choose} />
    </FieldFrame>
  );
}

/** Any of several. */
export function ChoicesField<Values extends FieldValues, Value>({
  label,
  hint,
  options,
  ...field
}: OptionsFieldProps<Values, Value>): ReactNode {
  const { value: chosen = [], error, onChange } = useField<Value[], Values>(field);
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map(({ value, label: optionLabel }) => (
          <Chip
            key={String(value)}
            role="checkbox"
            label={optionLabel}
            isChosen={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
