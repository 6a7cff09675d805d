import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import { noticeChoice } from "@studiolo/contract/bookings/wording";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { ReactNode } from "react";
import { ChoiceField } from "../components/forms/ChoiceField";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useEntryForm } from "../components/forms/useEntryForm";
import { showToast } from "../components/overlays/overlayState";
import { DeadlineNote } from "../myBookings/DeadlineNote";
import { useNow, useStudio } from "../store/hooks";
import { useJoinWaitlist } from "./api";
import { positionText } from "./WaitingPanel";

interface JoinWaitlistPanelProps {
  session: ListedSession;
  clientId?: string;
  onJoined(): void;
}

export function JoinWaitlistPanel({ session, clientId, onJoined }: JoinWaitlistPanelProps): ReactNode {
  const { studio } = useStudio();
  const joinWaitlist = useJoinWaitlist();
  const { options, suggested } = noticeChoice(session.start, studio.cancelHours, useNow());
  const form = useEntryForm({
    schema: bookingsRoutes.joinWaitlist.input,
    defaults: { noticeHours: suggested },
    async onSubmit(values) {
      const entry = await joinWaitlist({ ...values, sessionId: session.id, clientId });
      onJoined();
      showToast(`On the waitlist. ${positionText(entry)}.`);
    },
  });

  return (
    <>
      <ChoiceField
        form={form}
        name="noticeHours"
        label="How much notice do you need?"
        hint="A place that comes free in time is booked for you, and you get a message."
        options={options}
      />
      <DeadlineNote start={session.start} studio={studio} />
      <SubmitButton form={form} label="Join waitlist" />
    </>
  );
}
