import type { Service } from "@studiolo/contract/services/routes";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import { addDays, timeOf } from "@studiolo/contract/time";
import { day, wallTime } from "@studiolo/contract/values";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "../../components/Banner";
import { Blank } from "../../components/Blank";
import { Card } from "../../components/Card";
import { SubmitButton } from "../../components/forms/SubmitButton";
import { allOf, Loaded } from "../../components/Loaded";
import { showToast } from "../../components/overlays/overlayState";
import { Page } from "../../components/Page";
import { Text } from "../../components/Text";
import { goBack, goTo, replaceWith, useParams } from "../../navigation/goTo";
import { useServices } from "../../services/api";
import { useClosures } from "../../sessions/api";
import { sessionCountText } from "../../sessions/sessionWording";
import { useStaff } from "../../staff/api";
import { useNow, useStudio } from "../../store/hooks";
import { announceRequest } from "../announceRequest";
import { useCreateSessions } from "../api";
import { NoteField } from "../NoteField";
import { ClashSheet } from "./ClashSheet";
import { RepeatCard } from "./RepeatCard";
import { seriesSummary } from "./seriesSummary";
import { SessionCards } from "./SessionCards";
import { repeatOf, useSessionForm, type SessionForm } from "./useSessionForm";

const usualStart = "18:00";

function CountingFooter({ form }: { form: SessionForm }): ReactNode {
  const { words, role } = useStudio();
  const [date, repeat] = useWatch({ control: form.control, name: ["date", "repeat"] });
  const { count, text } = seriesSummary(date, repeatOf(repeat), useClosures({}).data?.items ?? []);
  const what = count === 0 ? words.sessions : sessionCountText(count, words);
  return (
    <>
      {text !== undefined && (
        <Text kind="label" align="center" aria-live="polite">
          {text}
        </Text>
      )}
      <SubmitButton form={form} label={`${role === "manager" ? "Create" : "Ask for"} ${what}`} />
    </>
  );
}

interface NewSessionFormProps {
  suggested: Service;
  services: Service[];
  team: StaffMember[];
}

function NewSessionForm({ suggested, services, team }: NewSessionFormProps): ReactNode {
  const { studio, words, role, staffId, today } = useStudio();
  const slot = useParams<"NewSession">();
  const createSessions = useCreateSessions();
  const shownDay = day.safeParse(slot.date).data ?? today;
  // Nobody could book a session that is made, unnoticed, for an hour already past.
  const isUsualStartOver =
    timeOf(useNow(), studio.timeZone) >= usualStart && shownDay === today && !slot.time;
  const form = useSessionForm(
    {
      serviceId: suggested.id,
      trainerId: team.find(({ id }) => id === slot.trainerId)?.id ?? staffId ?? "",
      date: isUsualStartOver ? addDays(today, 1) : shownDay,
      time: wallTime.safeParse(slot.time).data ?? usualStart,
      durationMin: suggested.durationMin,
      capacity: suggested.capacity,
    },
    async (session) => {
      const answer = await createSessions(session);
      if ("request" in answer) {
        announceRequest();
        return goBack();
      }
      showToast(`${sessionCountText(answer.items.length, words)} created`);
      goTo("Schedule", { from: answer.items[0]?.date, time: session.time });
    },
  );

  function takeTermsOf(serviceId: string): void {
    const { durationMin, capacity } = services.find(({ id }) => id === serviceId) ?? suggested;
    form.setValue("durationMin", durationMin, { shouldValidate: true });
    form.setValue("capacity", capacity, { shouldValidate: true });
  }

  return (
    <Page area="Schedule" title={`New ${words.session}`} narrow footer={<CountingFooter form={form} />}>
      {services.some(({ kind }) => kind === "appointment") && (
        <Banner
          icon="user"
          text={`Is this a visit for one particular ${words.client}?`}
          action={{ label: `Book a ${words.client}`, onPress: () => replaceWith("NewAppointment", slot) }}
        />
      )}
      <SessionCards form={form} services={services} team={team} onServiceChosen={takeTermsOf} />
      <RepeatCard form={form} />
      {role === "trainer" && (
        <Card>
          <NoteField form={form} name="note" />
        </Card>
      )}
      <ClashSheet form={form} verb="create" />
    </Page>
  );
}

export function NewSessionScreen(): ReactNode {
  const { words, role } = useStudio();
  const choices = allOf({ services: useServices({}), team: useStaff({}) });
  const services = choices.data?.services.items.filter(({ archived }) => !archived) ?? [];
  const suggested = services.find(({ kind }) => kind === "group") ?? services[0];
  if (choices.data && suggested) {
    return <NewSessionForm suggested={suggested} services={services} team={choices.data.team.items} />;
  }
  return (
    <Page area="Schedule" title={`New ${words.session}`} narrow>
      <Loaded reading={choices}>
        {() => (
          <Blank
            icon="tag"
            title="No services yet"
            text={`A manager has to add a service before ${words.aSession} can be scheduled.`}
            actions={role === "manager" ? [{ label: "Add service", onPress: () => goTo("NewService") }] : []}
          />
        )}
      </Loaded>
    </Page>
  );
}
