import { usualHours, usualWeek, type WorkingDay } from "@studiolo/contract/availability/workingWeek";
import type { SetupProgress } from "@studiolo/contract/today/routes";
import type { ReactNode } from "react";
import { useWorkingHours } from "../availability/api";
import { Card } from "../components/Card";
import { Icon } from "../components/Icon";
import { ListRow, RowList } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";

interface Step {
  title: string;
  detail: string;
  isDone: boolean;
  open(): void;
}

function isUsualWeek(week: WorkingDay[]): boolean {
  const isUsualDay = ({ from, to, breaks }: WorkingDay): boolean =>
    from === usualHours.from && to === usualHours.to && breaks.length === 0;
  return week.length === usualWeek.length && week.every(isUsualDay);
}

function useSteps(setup: SetupProgress): Step[] {
  const { words, staffId } = useStudio();
  const services = useServices({}).data?.items ?? [];
  const ownHours = useWorkingHours(setup.takesAppointments && staffId ? { staffId } : null).data;
  const needsTimetable =
    !setup.takesAppointments || services.some(({ kind, archived }) => kind === "group" && !archived);

  const hours: Step = {
    title: "Set your working hours",
    detail: `Now ${usualHours.from}–${usualHours.to}, every day`,
    isDone: !isUsualWeek(ownHours?.week ?? usualWeek),
    open: () => goTo("WorkingHours"),
  };
  const scheduling: Step = {
    title: `Schedule ${words.aSession}`,
    detail: "It can be booked online at once",
    isDone: setup.hasSessions,
    open: () => goTo("NewSession"),
  };
  return [
    {
      title: "Check your services",
      detail: "Their names, lengths and prices",
      isDone: setup.hasOwnServices || setup.hasSessions,
      open: () => goTo("Services"),
    },
    ...(setup.takesAppointments ? [hours] : []),
    ...(needsTimetable ? [scheduling] : []),
    {
      title: "Get your first booking",
      detail: setup.takesAppointments ? "Share your website: it offers your free time" : "Share your website",
      isDone: setup.hasBookings,
      open: () => goTo("Website"),
    },
    {
      title: `Bring your ${words.clients}`,
      detail: "Import the list that you have",
      isDone: setup.hasClients,
      open: () => goTo("Import"),
    },
    {
      title: "Offer a pass",
      detail: "Several visits, paid in advance",
      isDone: setup.hasPassTypes,
      open: () => goTo("PassTypes"),
    },
  ];
}

export function SetupChecklist({ setup }: { setup: SetupProgress }): ReactNode {
  const steps = useSteps(setup);
  const done = steps.filter(({ isDone }) => isDone).length;
  if (done === steps.length) return null;
  return (
    <Card title={`Set up: ${done} of ${steps.length} done`} testID="setup-checklist">
      <RowList>
        {steps.map(({ title, detail, isDone, open }) => (
          <ListRow
            key={title}
            title={title}
            detail={isDone ? undefined : detail}
            spoken={isDone ? `${title}, done` : title}
            leading={
              <Icon name={isDone ? "check-circle" : "circle"} size={22} ink={isDone ? "good" : "faint"} />
            }
            onPress={open}
          />
        ))}
      </RowList>
    </Card>
  );
}
