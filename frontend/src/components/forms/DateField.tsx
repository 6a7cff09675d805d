import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { DateTimeBox } from "./DateTimeBox";
import { FieldFrame, useField, type FieldProps } from "./FieldFrame";
import type { PickerProps } from "./pickerProps";

function PickerField<Values extends FieldValues>({
  mode,
  label,
  hint,
  ...field
}: FieldProps<Values> & Pick<PickerProps, "mode">): ReactNode {
  const { value, error, onChange } = useField<string, Values>(field);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeBox
        mode={mode}
        spoken={label}
        value={value ?? ""}
        onChange={onChange}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <PickerField {...props} mode="date" />;
}

export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <PickerField {...props} mode="time" />;
}
