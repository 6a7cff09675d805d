import type { Service } from "@studiolo/contract/services/routes";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { DateField, TimeField } from "../components/forms/DateField";
import type { EntryForm } from "../components/forms/useEntryForm";
import { SideBySide } from "../components/layout";
import { ZoneNote } from "../components/ZoneNote";
import { useStudio } from "../store/hooks";
import { MasterChoice } from "./MasterChoice";
import { TimePicker, type TimeChoice } from "./TimePicker";
import type { AppointmentValues } from "./useAppointmentForm";

interface AppointmentTimeProps {
  form: EntryForm<AppointmentValues>;
  service: Service;
  onChoose(choice: TimeChoice): void;
}

/** Staff pick a time on offer, or type a start of their own, as for a walk-in. */
export function AppointmentTime({ form, service, onChoose }: AppointmentTimeProps): ReactNode {
  const { studio, today } = useStudio();
  const { trainerId, date, time } = form.watch();
  const [isTyped, setIsTyped] = useState(date < today);
  const toggle = { label: isTyped ? "Show free times" : "Type a time", onPress: () => setIsTyped(!isTyped) };

  return (
    <Card title="When" link={toggle} holdsWeek>
      {isTyped ? (
        <>
          <MasterChoice
            service={service}
            trainerId={trainerId}
            onChange={(chosenId) => onChoose({ trainerId: chosenId, date, time })}
          />
          <SideBySide>
            <DateField form={form} name="date" label="Day" />
            <TimeField form={form} name="time" label="Start" hint="Any free start, even one just past." />
          </SideBySide>
          <ZoneNote timeZone={studio.timeZone} />
        </>
      ) : (
        <TimePicker service={service} value={{ trainerId, date, time }} onChange={onChoose} offersNextFree />
      )}
    </Card>
  );
}
