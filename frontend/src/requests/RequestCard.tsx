import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import { wishTitle } from "@studiolo/contract/requests/wishText";
import { dayOf } from "@studiolo/contract/time";
import { capitalised, dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import type { Tone } from "../theme";
import { DecisionButtons, WithdrawButton } from "./DecisionButtons";
import { WishDetails } from "./WishDetails";

const statusTones: Record<ChangeRequest["status"], Tone> = {
  pending: "caution",
  approved: "good",
  rejected: "danger",
  withdrawn: "neutral",
};

export function RequestCard({ request }: { request: ChangeRequest }): ReactNode {
  const { studio, words, role } = useStudio();
  const { trainerName, status, note, reply, problem } = request;
  const Buttons = role === "manager" ? DecisionButtons : WithdrawButton;
  return (
    <Card testID="request-card">
      <Row gap="snug">
        <Avatar name={trainerName} />
        <Column grow gap="none">
          <Text kind="strong">{wishTitle(request.wish, words)}</Text>
          <Text kind="detail">
            {trainerName} · {dayText(dayOf(request.createdAt, studio.timeZone))}
          </Text>
        </Column>
        <StatusPill label={capitalised(status)} tone={statusTones[status]} />
      </Row>
      <WishDetails request={request} />
      {note !== "" && <Text ink="second">“{note}”</Text>}
      {reply !== "" && <Banner tone="neutral" icon="corner-down-right" text={reply} />}
      {problem !== null && <Banner tone="caution" text={`It could not be approved. ${problem}`} />}
      {status === "pending" && <Buttons request={request} />}
    </Card>
  );
}
