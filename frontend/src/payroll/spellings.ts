/** "37,5" or "37.5". NaN for anything else, which the form then refuses. */
function readDecimal(typed: string): number {
  return /^\d+([.,]\d*)?$/.test(typed) ? Number(typed.replace(",", ".")) : NaN;
}

export const percentSpelling = {
  inputMode: "decimal",
  read: (typed: string): number => readDecimal(typed.replace(/%\s*$/, "").trim()),
  write: String,
} as const;

/** Hours as people type them, "1.5", "1,5" or "1:30", held in minutes. */
export const hoursSpelling = {
  inputMode: "decimal",
  read(typed: string): number {
    const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(typed.trim()) ?? [];
    return hours ? Number(hours) * 60 + Number(minutes) : Math.round(readDecimal(typed.trim()) * 60);
  },
  write: (minutes: number): string => String(Number((minutes / 60).toFixed(2))),
} as const;
