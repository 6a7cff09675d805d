import { freeTimeText } from "@studiolo/contract/appointments/freeTimeText";
import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import { newAppointment, type FreeTime } from "@studiolo/contract/appointments/routes";
import type { Service } from "@studiolo/contract/services/routes";
import { day, wallTime } from "@studiolo/contract/values";
import { useState } from "react";
import { z } from "zod";
import { refusalDetails } from "../api/failure";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { replaceWith, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useBookAppointment } from "./api";
import type { TimeChoice } from "./TimePicker";

const appointmentForm = newAppointment.extend({
  time: z.string().min(1, "Choose a time").pipe(wallTime),
  clientId: z.uuid("Choose who it is for"),
});
export type AppointmentValues = z.infer<typeof appointmentForm>;

const wishFields = ["serviceId", "trainerId", "date", "time"] as const;

interface AppointmentForm {
  form: EntryForm<AppointmentValues>;
  /** Set from a refusal of the chosen time until another is chosen. */
  nearest: FreeTime[] | undefined;
  chooseTime(choice: TimeChoice): void;
}

/** Starts from the free slot, card or earlier visit that the screen was opened from. */
export function useAppointmentForm(services: Service[]): AppointmentForm {
  const { today } = useStudio();
  const { trainerId, serviceId, clientId = "", ...slot } = useParams<"NewAppointment">();
  const bookAppointment = useBookAppointment();
  const [refused, setRefused] = useState<{ wish: AppointmentValues; nearest: FreeTime[] }>();
  const offered = services.filter((one) => !trainerId || isOfferedBy(one, trainerId));
  const service = services.find(({ id }) => id === serviceId) ?? offered[0] ?? services[0];

  async function book(values: AppointmentValues): Promise<void> {
    const { sessionId } = await bookAppointment({ ...values, anyStart: true });
    showToast(`Booked for ${freeTimeText(values)}`);
    replaceWith("SessionDetail", { sessionId });
  }

  function offerNearest(wish: AppointmentValues, error: unknown): void {
    const details = refusalDetails(error, "time_not_free");
    if (!details) throw error;
    setRefused({ wish, ...details });
  }

  const form = useEntryForm({
    schema: appointmentForm,
    defaults: {
      serviceId: service?.id,
      trainerId,
      clientId,
      date: day.catch(today).parse(slot.date),
      time: wallTime.catch("").parse(slot.time),
    },
    onSubmit: (values) => book(values).catch((error: unknown) => offerNearest(values, error)),
  });

  function chooseTime(choice: TimeChoice): void {
    form.setValue("trainerId", choice.trainerId);
    form.setValue("date", choice.date);
    form.setValue("time", choice.time ?? "");
  }

  const entered = form.watch();
  const isStillRefused = wishFields.every((name) => entered[name] === refused?.wish[name]);
  return { form, nearest: isStillRefused ? refused?.nearest : undefined, chooseTime };
}
