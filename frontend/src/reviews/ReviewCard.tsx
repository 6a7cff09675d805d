import type { Review, ReviewStatus } from "@studiolo/contract/reviews/routes";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import type { Tone } from "../theme";
import { useOwnReview } from "./api";
import { ReviewSheet } from "./ReviewSheet";
import { Stars } from "./Stars";

const pills: Record<ReviewStatus, { label: string; tone: Tone }> = {
  pending: { label: "Sent to the studio", tone: "action" },
  published: { label: "On the website", tone: "good" },
  hidden: { label: "Not on the website", tone: "neutral" },
};

function WrittenReview({ review }: { review: Review }): ReactNode {
  return (
    <>
      <Row spread wrap>
        <Stars rating={review.rating} />
        <StatusPill {...pills[review.status]} />
      </Row>
      {review.text !== "" && <Text>{review.text}</Text>}
    </>
  );
}

/** A client's review of an attended booking, or the invitation to write one. */
export function ReviewCard({ studioId, bookingId }: { studioId: string; bookingId: string }): ReactNode {
  const [isWriting, setIsWriting] = useState(false);
  const reading = useOwnReview({ studioId, bookingId, as: "client" });
  return (
    <Card title="Review">
      <Loaded reading={reading}>
        {({ review }) => (
          <>
            {review ? (
              <WrittenReview review={review} />
            ) : (
              <Text ink="second">A few words help others choose.</Text>
            )}
            <Button
              label={review ? "Edit review" : "Write a review"}
              icon={review ? "edit-2" : "star"}
              kind={review ? "secondary" : "primary"}
              onPress={() => setIsWriting(true)}
            />
            {isWriting && (
              <ReviewSheet
                studioId={studioId}
                bookingId={bookingId}
                review={review}
                onClose={() => setIsWriting(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
