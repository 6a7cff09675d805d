import { limits } from "@studiolo/contract/limits";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { addDays, type Day } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { DayStrip, stripWeek } from "../components/DayStrip";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { ZoneNote } from "../components/ZoneNote";
import { useClosures } from "../sessions/api";
import { useStudio } from "../store/hooks";
import { useOpenSessions } from "./useOpenSessions";

interface SessionsByDayProps {
  serviceId?: string;
  /** Until one is chosen, the first day of this week that has a session. */
  date?: Day;
  onDateChange(date: Day): void;
  children(sessions: ListedSession[]): ReactNode;
}

interface EmptyDayProps extends Pick<SessionsByDayProps, "serviceId" | "onDateChange"> {
  day: Day;
  week: ListedSession[];
}

function EmptyDay({ day, week, serviceId, onDateChange }: EmptyDayProps): ReactNode {
  const { words } = useStudio();
  const closure = useClosures({}).data?.items.find(({ from, to }) => from <= day && day <= to);
  const laterThisWeek = week.find((session) => session.date > day);
  const ahead = useOpenSessions(
    laterThisWeek ? null : { from: day, to: addDays(day, limits.rangeDays - 1) },
    serviceId,
  );
  const next = (laterThisWeek ?? ahead.data?.[0])?.date;
  return (
    <Blank
      icon={closure ? "moon" : "calendar"}
      title={closure ? "The studio is closed on this day" : `No ${words.sessions} on this day`}
      text={ahead.data?.length === 0 ? "Nothing is scheduled for the two months after it either." : undefined}
      actions={
        next
          ? [{ label: `Next: ${dayText(next)}`, kind: "secondary", onPress: () => onDateChange(next) }]
          : []
      }
    />
  );
}

/** A day strip, and the chosen day's open sessions as `children` draws them. */
export function SessionsByDay({ serviceId, date, onDateChange, children }: SessionsByDayProps): ReactNode {
  const { studio, today } = useStudio();
  const chosen = date && date >= today ? date : undefined;
  const week = useOpenSessions(stripWeek(today, chosen ?? today), serviceId);
  const day = chosen ?? week.data?.[0]?.date ?? today;
  const sessionsOn = (wanted: Day): ListedSession[] =>
    week.data?.filter((session) => session.date === wanted) ?? [];

  return (
    <Column gap="base">
      <DayStrip
        first={today}
        value={day}
        onChange={onDateChange}
        isMarked={(shown) => sessionsOn(shown).length > 0}
      />
      <Loaded reading={week}>
        {(sessions) =>
          sessionsOn(day).length > 0 ? (
            children(sessionsOn(day))
          ) : (
            <EmptyDay day={day} week={sessions} serviceId={serviceId} onDateChange={onDateChange} />
          )
        }
      </Loaded>
      <ZoneNote timeZone={studio.timeZone} />
    </Column>
  );
}
