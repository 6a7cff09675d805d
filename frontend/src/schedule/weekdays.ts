import type { Option } from "../components/Chip";

export const weekdayOptions: Option<number>[] = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"].map(
  (label, index) => ({ value: index + 1, label }),
);
