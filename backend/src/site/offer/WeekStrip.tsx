import { addDays, calendarDay, daysBetween, eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import { longDayText, rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Icon } from "../parts/Icon";
import { useSite } from "../parts/useSite";
import type { ClosedDays } from "./offerSql";
import { ClosureNotes } from "./SessionDays";

const weekLength = 7;

/** The seven days that hold the chosen one. Weeks are counted from today, and a past day means today. */
export function weekAround(today: Day, chosen: Day = today): DayRange & { date: Day } {
  const date = chosen > today ? chosen : today;
  const from = addDays(date, -(daysBetween(today, date) % weekLength));
  return { date, from, to: addDays(from, weekLength - 1) };
}

interface WeekStripProps {
  week: DayRange & { date: Day };
  /** The days that have something to book. */
  openDays: Day[];
  closures: ClosedDays[];
  pathOf(day: Day): string;
}

function DayLink({ day, week, openDays, closures, pathOf }: WeekStripProps & { day: Day }): ReactNode {
  const isOpen = openDays.includes(day);
  const isClosed = !isOpen && closures.some(({ from, to }) => from <= day && day <= to);
  const [weekday, number] = calendarDay(day).format("ddd D").split(" ");
  const lack = isClosed ? "closed" : "nothing to book";
  return (
    <a
      href={pathOf(day)}
      rel="nofollow"
      className={isOpen ? "open" : undefined}
      aria-current={day === week.date ? "date" : undefined}
      aria-label={isOpen ? longDayText(day) : `${longDayText(day)}, ${lack}`}
    >
      {weekday}
      <b>{number}</b>
      {isClosed && <small>Closed</small>}
    </a>
  );
}

export function WeekStrip(props: WeekStripProps): ReactNode {
  const { today } = useSite();
  const { week, closures, pathOf } = props;
  const turn = { className: "button secondary small turn", rel: "nofollow" };
  return (
    <div className="stack tight">
      <div className="row spread">
        <h2 className="caps">{rangeText(week)}</h2>
        <div className="row">
          {week.from > today && (
            <a {...turn} href={pathOf(addDays(week.from, -weekLength))} aria-label="Previous week">
              <Icon name="back" />
            </a>
          )}
          <a {...turn} href={pathOf(addDays(week.from, weekLength))} aria-label="Next week">
            <Icon name="next" />
          </a>
        </div>
      </div>
      <nav className="week list" aria-label="Days">
        {eachDay(week).map((day) => (
          <DayLink key={day} day={day} {...props} />
        ))}
      </nav>
      <ClosureNotes closures={closures} />
    </div>
  );
}
