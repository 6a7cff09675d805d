import { freeTimeText } from "@studiolo/contract/appointments/freeTimeText";
import type { Service } from "@studiolo/contract/services/routes";
import { durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { ChoiceField } from "../components/forms/ChoiceField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { AppointmentClient } from "./AppointmentClient";
import { AppointmentTime } from "./AppointmentTime";
import { NearestTimes } from "./NearestTimes";
import { useAppointmentForm } from "./useAppointmentForm";
import { useAppointmentServices } from "./useAppointmentServices";

const heading = { area: "Schedule", title: "Book one-to-one", narrow: true };

function AppointmentForm({ services }: { services: Service[] }): ReactNode {
  const { money } = useStudio();
  const { form, nearest, chooseTime } = useAppointmentForm(services);
  useAskBeforeLeaving(form);
  const { serviceId, trainerId, date, time } = form.watch();
  const service = services.find(({ id }) => id === serviceId);

  const footer = (
    <>
      {nearest && <NearestTimes times={nearest} onChoose={(free) => chooseTime({ ...free, trainerId })} />}
      <SubmitButton form={form} label={date && time ? `Book ${freeTimeText({ date, time })}` : "Book"} />
    </>
  );
  return (
    <Page {...heading} footer={footer}>
      <AppointmentClient form={form} />
      <Card>
        <ChoiceField
          form={form}
          name="serviceId"
          label="Service"
          look="dropdown"
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          hint={service && `${durationText(service.durationMin)} · ${money(service.price)}`}
        />
      </Card>
      {service && <AppointmentTime form={form} service={service} onChoose={chooseTime} />}
    </Page>
  );
}

function NothingToBook(): ReactNode {
  const isManager = useStudio().role === "manager";
  return (
    <Blank
      icon="tag"
      title="No one-to-one services"
      text={
        isManager ? "Add one, and it can be booked into any free time." : "Ask a manager to add you to one."
      }
      actions={isManager ? [{ label: "Add service", onPress: () => goTo("NewService") }] : []}
    />
  );
}

export function NewAppointmentScreen(): ReactNode {
  const services = useAppointmentServices();
  if (services.data?.length) return <AppointmentForm services={services.data} />;
  return (
    <Page {...heading}>
      <Loaded reading={services}>{() => <NothingToBook />}</Loaded>
    </Page>
  );
}
