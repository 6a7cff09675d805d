import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { FieldFrame, useField, type FieldProps } from "./FieldFrame";
import { submitsByReturnKey, TextBox } from "./TextBox";

const kinds = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  exact: { autoCapitalize: "none", autoCorrect: false },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
  paragraph: { multiline: true, onSubmitEditing: undefined },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, "autoFocus" | "autoComplete" | "placeholder" | "secureTextEntry" | "numberOfLines"> {
  kind?: keyof typeof kinds;
  /** A blank field then gives null. */
  optional?: boolean;
  /** A phone's return key saves the form too, where it otherwise only closes the keyboard. */
  submits?: boolean;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind = "text",
  optional,
  submits = submitsByReturnKey,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { value, error, onChange, focusTarget } = useField<string | null, Values>({ form, name });
  return (
    <FieldFrame label={optional ? `${label} (optional)` : label} hint={hint} error={error}>
      <TextBox
        ref={focusTarget}
        spoken={label}
        hasError={Boolean(error)}
        value={value ?? ""}
        onChangeText={(typed) => onChange(optional && typed.trim() === "" ? null : typed)}
        onSubmitEditing={submits ? form.submit : undefined}
        {...kinds[kind]}
        {...input}
      />
    </FieldFrame>
  );
}
