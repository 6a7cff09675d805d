import { reviewStatuses, type ReviewStatus } from "@studiolo/contract/reviews/routes";
import { capitalised } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Segments } from "../components/Segments";
import { useStudio } from "../store/hooks";
import { useReviewPages } from "./api";
import { ModerationCard } from "./ModerationCard";

const tabs = reviewStatuses.map((value) => ({ value, label: capitalised(value) }));

export function ReviewsScreen(): ReactNode {
  const { words } = useStudio();
  const [status, setStatus] = useState<ReviewStatus>("pending");
  const reviews = useReviewPages({ status, limit: 20 });
  const whenEmpty = {
    pending: {
      title: "No reviews are waiting",
      text: `${words.Clients} can write one once you have marked their visit as attended.`,
    },
    published: {
      title: "No published reviews",
      text: "Those that you publish appear on your website at once.",
    },
    hidden: { title: "No hidden reviews", text: "Those that you hide are kept here, off your website." },
  };

  return (
    <Page
      area="Online"
      title="Reviews"
      lead="Your website shows only those that you publish."
      narrow
      onRefresh={reviews.refetch}
    >
      <Segments spoken="Which reviews" options={tabs} value={status} onChange={setStatus} />
      <Loaded reading={reviews}>
        {(items) => (
          <>
            {items.length === 0 && <Blank icon="star" {...whenEmpty[status]} />}
            {items.map((review) => (
              <ModerationCard key={review.id} review={review} />
            ))}
            {reviews.hasMore && (
              <Button label="Show older reviews" kind="secondary" onPress={reviews.loadMore} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
