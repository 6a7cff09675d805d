import { newTimeOff } from "@studiolo/contract/availability/routes";
import type { ReactNode } from "react";
import { TimeOffFields } from "../availability/TimeOffFields";
import { Card } from "../components/Card";
import { SubmitButton } from "../components/forms/SubmitButton";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Page } from "../components/Page";
import { goBack } from "../navigation/goTo";
import { announceRequest } from "../schedule/announceRequest";
import { useStudio } from "../store/hooks";
import { useRequestTimeOff } from "./api";

export function RequestTimeOffScreen(): ReactNode {
  const { words, today } = useStudio();
  const requestTimeOff = useRequestTimeOff();
  const form = useEntryForm({
    schema: newTimeOff,
    defaults: { from: today, to: today, fromTime: null, toTime: null, note: "" },
    async onSubmit(timeOff) {
      await requestTimeOff(timeOff);
      announceRequest();
      goBack();
    },
  });
  useAskBeforeLeaving(form);

  return (
    <Page
      area="Requests"
      title="Ask for time off"
      lead={`A manager approves it, and finds cover for your ${words.sessions}.`}
      narrow
      footer={<SubmitButton form={form} label="Send request" />}
    >
      <Card>
        <TimeOffFields form={form} />
      </Card>
    </Page>
  );
}
