const names = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

export const namedWeekdays = names.map((name, position) => ({ weekday: position + 1, name }));
