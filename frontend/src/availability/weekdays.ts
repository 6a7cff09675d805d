import type { Option } from "../components/Chip";

const names = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

export const namedWeekdays = names.map((name, position) => ({ weekday: position + 1, name }));

export const weekdayOptions: Option<number>[] = namedWeekdays.map(({ weekday, name }) => ({
  value: weekday,
  label: name.slice(0, 3),
}));
