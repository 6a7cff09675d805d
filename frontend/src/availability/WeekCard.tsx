import type { WorkingHours } from "@studiolo/contract/availability/routes";
import { wallRangeText } from "@studiolo/contract/availability/wallRange";
import type { WorkingDay } from "@studiolo/contract/availability/workingWeek";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { namedWeekdays } from "./weekdays";
import { WorkingDaySheet } from "./WorkingDaySheet";

function breaksText({ breaks }: WorkingDay): string | undefined {
  if (breaks.length === 0) return undefined;
  return `${breaks.length === 1 ? "Break" : "Breaks"} ${breaks.map(wallRangeText).sort().join(", ")}`;
}

export function WeekCard({ hours }: { hours: WorkingHours }): ReactNode {
  const { role } = useStudio();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  return (
    <Card title="Every week">
      <RowList>
        {namedWeekdays.map(({ weekday, name }) => {
          const day = hours.week.find((planned) => planned.weekday === weekday);
          const times = day ? wallRangeText(day) : "Day off";
          const breaks = day && breaksText(day);
          return (
            <ListRow
              key={weekday}
              title={name}
              detail={breaks}
              spoken={[name, times, breaks].filter(Boolean).join(", ")}
              trailing={day ? <Text>{times}</Text> : <StatusPill label={times} />}
              onPress={role === "manager" ? () => setEditedWeekday(weekday) : undefined}
            />
          );
        })}
      </RowList>
      {editedWeekday !== undefined && (
        <WorkingDaySheet hours={hours} weekday={editedWeekday} onClose={() => setEditedWeekday(undefined)} />
      )}
    </Card>
  );
}
