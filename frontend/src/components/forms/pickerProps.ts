export interface PickerProps {
  mode: "date" | "time";
  spoken: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty before a choice. */
  value: string;
  onChange(value: string): void;
  hasError?: boolean;
}
