import type { Service } from "@studiolo/contract/services/routes";
import type { Day } from "@studiolo/contract/time";
import { useState, type ReactNode } from "react";
import { TimePicker, type TimeChoice } from "../appointments/TimePicker";
import { Card } from "../components/Card";
import { stripWeek } from "../components/DayStrip";
import { useOpenSessions } from "../regulars/useOpenSessions";
import { useStudio } from "../store/hooks";
import { BookableSessions } from "./BookableSessions";
import { BookTimeSheet } from "./BookTimeSheet";

interface BookableTimesProps {
  service: Service;
  date: Day;
  onDateChange(date: Day): void;
}

/** An appointment service's free times, and any sessions of it that staff have scheduled. */
export function BookableTimes({ service, date, onDateChange }: BookableTimesProps): ReactNode {
  const { today } = useStudio();
  const [{ trainerId, time }, setChoice] = useState<Omit<TimeChoice, "date">>({});
  const week = useOpenSessions(stripWeek(today, date), service.id);
  const scheduled = week.data?.filter((session) => session.date === date) ?? [];

  function choose(choice: TimeChoice): void {
    setChoice(choice);
    if (choice.date !== date) onDateChange(choice.date);
  }

  return (
    <>
      <Card holdsWeek>
        <TimePicker service={service} value={{ trainerId, date, time }} onChange={choose} />
      </Card>
      {scheduled.length > 0 && (
        <Card title="Also on this day">
          <BookableSessions sessions={scheduled} />
        </Card>
      )}
      {time !== undefined && (
        <BookTimeSheet service={service} choice={{ trainerId, date, time }} onChange={choose} />
      )}
    </>
  );
}
