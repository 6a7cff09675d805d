import { fieldsOf } from "@studiolo/contract/schedule/changedFields";
import type { Scope, Session } from "@studiolo/contract/schedule/shapes";
import type { Service } from "@studiolo/contract/services/routes";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Card } from "../../components/Card";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { allOf, Loaded } from "../../components/Loaded";
import { showToast } from "../../components/overlays/overlayState";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { goBack, useParams } from "../../navigation/goTo";
import { useServices } from "../../services/api";
import { useRegister } from "../../sessions/api";
import { sessionCountText } from "../../sessions/sessionWording";
import { useStaff } from "../../staff/api";
import { useStudio } from "../../store/hooks";
import { announceRequest } from "../announceRequest";
import { useUpdateSessions } from "../api";
import { leaveAfterChange } from "../leaveAfterChange";
import { NoteField } from "../NoteField";
import { ScopeChoice } from "../ScopeChoice";
import { ClashSheet } from "./ClashSheet";
import { SessionCards } from "./SessionCards";
import { useSessionForm } from "./useSessionForm";

interface EditSessionFormProps {
  session: Session & { trainerName: string };
  services: Service[];
  team: StaffMember[];
}

function EditSessionForm({ session, services, team }: EditSessionFormProps): ReactNode {
  const { studio, words, role } = useStudio();
  const updateSessions = useUpdateSessions();
  const [opened] = useState(() => fieldsOf(session, studio.timeZone));
  const [scope, setScope] = useState<Scope>("one");
  const form = useSessionForm(opened, async ({ note, skipClashes }, changes) => {
    if (Object.keys(changes).length === 0) {
      showToast("Nothing was changed", { tone: "neutral" });
      return goBack();
    }
    const answer = await updateSessions({ ...changes, sessionId: session.id, scope, note, skipClashes });
    if ("request" in answer) {
      announceRequest();
      return goBack();
    }
    showToast(`${sessionCountText(answer.items.length, words)} changed`);
    leaveAfterChange(answer);
  });

  const booked = session.capacity - session.freePlaces;
  const hasLeft = !team.some(({ id }) => id === session.trainerId);
  const footer = (
    <>
      {session.seriesId && <ScopeChoice value={scope} onChange={setScope} />}
      <SubmitButton form={form} label={role === "manager" ? "Save changes" : "Ask for this change"} />
    </>
  );
  return (
    <Page area="Schedule" title={`Edit ${words.session}`} narrow footer={footer}>
      <SessionCards
        form={form}
        services={services.filter(({ id, archived }) => !archived || id === session.serviceId)}
        team={
          hasLeft ? [{ id: session.trainerId, name: `${session.trainerName} (has left)` }, ...team] : team
        }
        isAppointment={session.isAppointment}
      />
      {(role === "trainer" || booked > 0 || scope === "following") && (
        <Card>
          {booked > 0 && (
            <Text ink="second">
              {countText(booked, `${words.client} is`, `${words.clients} are`)} booked. They keep their place
              and price, and are told of a new time, service or {words.trainer}.
            </Text>
          )}
          <NoteField form={form} name="note" />
        </Card>
      )}
      <ClashSheet form={form} verb="change" />
    </Page>
  );
}

export function EditSessionScreen(): ReactNode {
  const { words } = useStudio();
  const { sessionId } = useParams<"EditSession">();
  const reading = allOf({
    session: useRegister({ sessionId }),
    services: useServices({}),
    team: useStaff({}),
  });
  if (reading.data) {
    const { session, services, team } = reading.data;
    return <EditSessionForm session={session} services={services.items} team={team.items} />;
  }
  return (
    <Page area="Schedule" title={`Edit ${words.session}`} narrow>
      <Loaded reading={reading}>{() => null}</Loaded>
    </Page>
  );
}
