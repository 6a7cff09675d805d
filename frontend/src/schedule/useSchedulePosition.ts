import { useNavigation, type NavigationProp, type ParamListBase } from "@react-navigation/native";
import { minuteOfDay } from "@studiolo/contract/availability/wallRange";
import { addDays, type Day } from "@studiolo/contract/time";
import { day as dayValue, wallTime } from "@studiolo/contract/values";
import { useEffect, useState } from "react";
import { afterPaint } from "../components/afterPaint";
import { stripWeek } from "../components/DayStrip";
import { useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

export interface SchedulePosition {
  /** The first of the seven days. */
  from: Day;
  /** Set in the day view. */
  day?: Day;
  /** The minute of the day to scroll to. */
  focus?: number;
  startAt(from: Day): void;
  showDay(day: Day): void;
  showWeek(): void;
  /** Moves by a week, or in the day view by a day. */
  step(direction: 1 | -1): void;
}

/** The days are part of the screen's address, so a reload or a link shows the same ones. */
export function useSchedulePosition(): SchedulePosition {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useParams<"Schedule">();
  const { today } = useStudio();
  const [turnedTo, setTurnedTo] = useState<Day>();
  const from = turnedTo ?? dayValue.safeParse(params.from).data ?? today;
  const time = turnedTo || !params.time ? undefined : wallTime.safeParse(params.time).data;
  const [dayView, setDayView] = useState(() => {
    const day = dayValue.safeParse(params.day).data;
    return day && stripWeek(from, day).from === from ? { from, day } : undefined;
  });
  const [addressedDay, setAddressedDay] = useState(params.day);
  if (addressedDay !== params.day) {
    setAddressedDay(params.day);
    // Another screen's link names a week, or with `time` a session on its first day.
    if (dayView && params.from && !params.day) setDayView(params.time ? { from, day: from } : undefined);
  }
  const day = dayView && (dayView.from === from ? dayView.day : from);

  // A new address redraws the navigators, so it follows the new week or day.
  useEffect(() => {
    if (!turnedTo) return;
    return afterPaint(() => navigation.setParams({ from: turnedTo, time: undefined }));
  }, [turnedTo, navigation]);
  useEffect(() => {
    if (day !== params.day) return afterPaint(() => navigation.setParams({ day }));
  }, [day, params.day, navigation]);
  if (turnedTo && turnedTo === params.from && !params.time) setTurnedTo(undefined);

  function showDay(chosen: Day): void {
    const week = stripWeek(from, chosen);
    setDayView({ from: week.from, day: chosen });
    setTurnedTo(week.from);
  }

  return {
    from,
    day,
    focus: time ? minuteOfDay(time) : undefined,
    startAt(first) {
      if (dayView) setDayView({ from: first, day: first });
      setTurnedTo(first);
    },
    showDay,
    showWeek: () => setDayView(undefined),
    step: (direction) => (day ? showDay(addDays(day, direction)) : setTurnedTo(addDays(from, direction * 7))),
  };
}
