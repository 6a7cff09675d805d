import type { CSSProperties, ReactNode } from "react";
import { palette } from "../../theme";
import { boxPadding, boxStyle, boxText } from "./boxStyle";
import type { PickerProps } from "./pickerProps";

export function DateTimeBox({ mode, spoken, value, onChange, hasError }: PickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={spoken}
      aria-invalid={hasError}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...boxStyle(hasError), ...inputStyle }}
    />
  );
}

const inputStyle: CSSProperties = {
  ...boxText,
  boxSizing: "border-box",
  width: "100%",
  minWidth: 0,
  paddingInline: boxPadding,
  borderStyle: "solid",
  outlineColor: palette.action,
};
