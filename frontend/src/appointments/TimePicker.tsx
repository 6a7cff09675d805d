import { timesOn } from "@studiolo/contract/appointments/timesOn";
import type { Service } from "@studiolo/contract/services/routes";
import type { Day, WallTime } from "@studiolo/contract/time";
import type { ReactNode } from "react";
import { DayStrip, stripWeek } from "../components/DayStrip";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { useStudio } from "../store/hooks";
import { useSlots } from "./api";
import { MasterChoice } from "./MasterChoice";
import { NextFreeTime } from "./NextFreeTime";
import { TimeGrid } from "./TimeGrid";

export interface TimeChoice {
  /** Left out for anyone who is free. */
  trainerId?: string;
  date: Day;
  time?: WallTime;
}

interface TimePickerProps {
  service: Pick<Service, "id" | "staffIds">;
  value: TimeChoice;
  onChange(choice: TimeChoice): void;
  /** An appointment that is being moved, whose own time counts as free. */
  exceptSessionId?: string;
  /** Shows the next free time on every day, not only on a full one. */
  offersNextFree?: boolean;
}

/** A master or anyone, a day, and one of that day's free times. */
export function TimePicker({
  service,
  value,
  onChange,
  exceptSessionId,
  offersNextFree,
}: TimePickerProps): ReactNode {
  const { studio, today } = useStudio();
  const { trainerId, time } = value;
  const date = value.date < today ? today : value.date;
  const search = { serviceId: service.id, trainerId, exceptSessionId };
  const slots = useSlots({ ...search, ...stripWeek(today, date) });
  const hasTimes = (day: Day): boolean => Boolean(slots.data?.items.some((slot) => slot.date === day));

  return (
    <Column gap="base">
      <MasterChoice
        service={service}
        trainerId={trainerId}
        onChange={(chosenId) => onChange({ trainerId: chosenId, date })}
      />
      <DayStrip
        first={today}
        value={date}
        onChange={(day) => onChange({ trainerId, date: day })}
        isMarked={hasTimes}
      />
      <Loaded reading={slots}>
        {({ items }) => (
          <>
            {!hasTimes(date) && (
              <Text ink="second" align="center">
                Nothing is free on this day.
              </Text>
            )}
            {(offersNextFree || !hasTimes(date)) && (
              <NextFreeTime
                search={{ ...search, from: date }}
                onChoose={(free) => onChange({ ...free, trainerId })}
              />
            )}
            {hasTimes(date) && (
              <TimeGrid
                times={timesOn(items, date)}
                value={time}
                onChange={(chosen) => onChange({ trainerId, date, time: chosen })}
              />
            )}
          </>
        )}
      </Loaded>
      <ZoneNote timeZone={studio.timeZone} />
    </Column>
  );
}
