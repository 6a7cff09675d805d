import { plainAmount, readAmount } from "@studiolo/contract/currency";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useStudio } from "../../store/hooks";
import { Text } from "../Text";
import { boxPadding } from "./boxStyle";
import { FieldFrame, useField, type FieldProps } from "./FieldFrame";
import { submitsByReturnKey, TextBox } from "./TextBox";

interface Spelling {
  inputMode: "numeric" | "decimal";
  /** NaN for what is no number, which the form's schema then refuses. */
  read(typed: string): number;
  write(value: number): string;
}

const wholeNumbers: Spelling = {
  inputMode: "numeric",
  read: (typed) => (/^\d+$/.test(typed.trim()) ? Number(typed) : NaN),
  write: String,
};

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  unit?: string;
  spelling?: Spelling;
}

/** The form holds a number, while the box keeps what was typed. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  unit,
  spelling = wholeNumbers,
}: NumberFieldProps<Values>): ReactNode {
  const { value, error, onChange, focusTarget } = useField<number, Values>({ form, name });
  const [typed, setTyped] = useState("");
  const written = typeof value === "number" && !Number.isNaN(value) ? spelling.write(value) : "";

  function type(text: string): void {
    setTyped(text);
    onChange(spelling.read(text));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        ref={focusTarget}
        spoken={label}
        hasError={Boolean(error)}
        inputMode={spelling.inputMode}
        value={Object.is(spelling.read(typed), value) ? typed : written}
        onChangeText={type}
        onSubmitEditing={submitsByReturnKey ? form.submit : undefined}
        trailing={
          unit !== undefined && (
            <Text kind="label" style={styles.unit}>
              {unit}
            </Text>
          )
        }
      />
    </FieldFrame>
  );
}

/** An amount in the active studio's currency, held in minor units. */
export function MoneyField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { currency } = useStudio().studio;
  const spelling: Spelling = {
    inputMode: "decimal",
    read: (typed) => readAmount(typed, currency) ?? NaN,
    write: (amount) => plainAmount(amount, currency),
  };
  return <NumberField {...props} unit={currency} spelling={spelling} />;
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: boxPadding },
});
