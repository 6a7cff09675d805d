import type { ReactNode } from "react";
import { DayHeads, type WeekPagerProps } from "./DayHeads";

/** In a browser the week calendar scrolls without reporting it, which would put wrong days above the sessions. */
export function WeekPager({ week }: WeekPagerProps): ReactNode {
  return <DayHeads week={week} />;
}
