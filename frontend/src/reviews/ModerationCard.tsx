import type { ReviewOfVisit } from "@studiolo/contract/reviews/routes";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useModerateReview } from "./api";
import { Stars } from "./Stars";

const decisions = [
  { status: "published", label: "Publish", icon: "globe", kind: "primary", outcome: "Review published" },
  { status: "hidden", label: "Hide", icon: "eye-off", kind: "secondary", outcome: "Review hidden" },
] as const;

export function ModerationCard({ review }: { review: ReviewOfVisit }): ReactNode {
  const moderateReview = useModerateReview();
  const { id: reviewId, revision, clientId, clientName } = review;

  async function decide({ status, outcome }: (typeof decisions)[number]): Promise<void> {
    await moderateReview({ reviewId, revision, status });
    const undo = (): Promise<unknown> => moderateReview({ reviewId, revision, status: review.status });
    showToast(outcome, { action: { label: "Undo", onPress: undo } });
  }

  return (
    <Card testID="review">
      <RowList>
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          detail={`${review.serviceName} with ${review.trainerName}, ${dateText(review.date)}`}
          onPress={() => goTo("ClientCard", { clientId })}
        />
      </RowList>
      <Stars rating={review.rating} />
      {review.text !== "" && <Text selectable>{review.text}</Text>}
      {review.firstName !== "" && <Text kind="detail">Signed “{review.firstName}” on the website</Text>}
      <Row>
        {decisions
          .filter(({ status }) => status !== review.status)
          .map((decision) => (
            <Button
              key={decision.status}
              label={decision.label}
              spoken={`${decision.label} the review of ${clientName}`}
              icon={decision.icon}
              kind={decision.kind}
              grow
              onPress={() => decide(decision)}
            />
          ))}
      </Row>
    </Card>
  );
}
