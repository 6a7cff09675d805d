import { decision } from "@studiolo/contract/requests/routes";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { wishText } from "@studiolo/contract/requests/wishText";
import { useState, type ReactNode } from "react";
import { refusalDetails } from "../api/failure";
import { Button } from "../components/Button";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm } from "../components/forms/useEntryForm";
import { Row } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useDecideRequest } from "./api";

interface RequestProps {
  request: ChangeRequest;
}

function useWishText(request: ChangeRequest): string {
  const { studio, words } = useStudio();
  return wishText(request, words, studio.timeZone);
}

function RejectSheet({ request, onClose }: RequestProps & { onClose(): void }): ReactNode {
  const decideRequest = useDecideRequest();
  const wish = useWishText(request);
  const form = useEntryForm({
    schema: decision,
    defaults: { status: "rejected", reply: "" },
    async onSubmit(rejection) {
      await decideRequest({ ...rejection, requestId: request.id });
      onClose();
      showToast("Request rejected");
    },
  });
  return (
    <Sheet title="Reject request" lead={wish} isEdited={form.isEdited} onClose={onClose}>
      <TextField
        form={form}
        name="reply"
        label="Reason"
        hint={`Optional. ${request.trainerName} will see it.`}
      />
      <SubmitButton form={form} kind="danger" label="Reject request" />
    </Sheet>
  );
}

export function DecisionButtons({ request }: RequestProps): ReactNode {
  const decideRequest = useDecideRequest();
  const about = `${request.trainerName}, ${useWishText(request)}`;
  const [isRejecting, setIsRejecting] = useState(false);
  const [clearDates, setClearDates] = useState(0);

  async function approve(skipClashes: boolean): Promise<void> {
    try {
      const { sessionsToCover, peopleToCall } = await decideRequest({
        requestId: request.id,
        status: "approved",
        skipClashes,
      });
      showToast("Request approved");
      if (sessionsToCover > 0) goTo("Cover", { staffId: request.trainerId });
      if (peopleToCall > 0) goTo("CallList");
    } catch (error) {
      setClearDates(refusalDetails(error, "schedule_clash")?.remaining ?? 0);
      throw error;
    }
  }

  return (
    <Row wrap>
      <Button
        label="Reject"
        spoken={`Reject: ${about}`}
        kind="danger"
        grow
        onPress={() => setIsRejecting(true)}
      />
      <Button label="Approve" spoken={`Approve: ${about}`} icon="check" grow onPress={() => approve(false)} />
      {clearDates > 0 && (
        <Button
          label={`Approve the ${clearDates} without a clash`}
          kind="secondary"
          grow
          onPress={() => approve(true)}
        />
      )}
      {isRejecting && <RejectSheet request={request} onClose={() => setIsRejecting(false)} />}
    </Row>
  );
}

export function WithdrawButton({ request }: RequestProps): ReactNode {
  const decideRequest = useDecideRequest();
  const wish = useWishText(request);

  async function withdraw(): Promise<void> {
    await decideRequest({ requestId: request.id, status: "withdrawn" });
    showToast("Request withdrawn");
  }

  return <Button label="Withdraw" spoken={`Withdraw: ${wish}`} kind="secondary" onPress={withdraw} />;
}
