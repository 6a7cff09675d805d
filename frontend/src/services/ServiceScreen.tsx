import { newService, type NewService, type Service } from "@studiolo/contract/services/routes";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Loaded } from "../components/Loaded";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { goBack, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useCreateService, useRemoveService, useServices, useUpdateService } from "./api";
import { ServiceFields } from "./ServiceFields";

const blank = {
  name: "",
  description: "",
  durationMin: 60,
  price: NaN,
  cleanupMin: 0,
  stepMin: 15,
  staffIds: [],
};
const blankGroup: NewService = { ...blank, kind: "group", capacity: 10 };
const blankAppointment: NewService = { ...blank, kind: "appointment", capacity: 1 };

function RemoveOrRestore({ service }: { service: Service }): ReactNode {
  const updateService = useUpdateService();
  const removeService = useRemoveService();

  async function remove(): Promise<void> {
    const isSure = await askFirst({
      title: `Remove ${service.name}?`,
      text: "If it has been used, it is archived with its history and can be restored.",
      confirmLabel: "Remove service",
      isDestructive: true,
    });
    if (!isSure) return;
    const { archived } = await removeService({ serviceId: service.id });
    showToast(archived ? "Service archived" : "Service deleted");
    goBack();
  }

  return service.archived ? (
    <Button
      label="Restore service"
      kind="secondary"
      onPress={() => updateService({ serviceId: service.id, archived: false })}
    />
  ) : (
    <Button label="Remove service" kind="danger" onPress={remove} />
  );
}

export function ServiceScreen({ service }: { service?: Service }): ReactNode {
  const { studio } = useStudio();
  const createService = useCreateService();
  const updateService = useUpdateService();
  const form = useEntryForm({
    schema: newService,
    defaults: service ?? (studio.field === "beauty" ? blankAppointment : blankGroup),
    async onSubmit({ archived: _archived, ...values }, changes) {
      await (service ? updateService({ ...changes, serviceId: service.id }) : createService(values));
      showToast("Service saved");
      goBack();
    },
  });
  useAskBeforeLeaving(form);

  return (
    <Page
      area="Services"
      title={service?.name ?? "New service"}
      narrow
      footer={<SubmitButton form={form} label="Save service" />}
    >
      <ServiceFields form={form} />
      {service && <RemoveOrRestore service={service} />}
    </Page>
  );
}

export function EditServiceScreen(): ReactNode {
  const { serviceId } = useParams<"EditService">();
  const services = useServices({});
  const service = services.data?.items.find(({ id }) => id === serviceId);
  if (service) return <ServiceScreen service={service} />;
  return (
    <Page area="Services" title="Service" narrow>
      <Loaded reading={services}>{() => <Blank icon="tag" title="This service no longer exists" />}</Loaded>
    </Page>
  );
}
