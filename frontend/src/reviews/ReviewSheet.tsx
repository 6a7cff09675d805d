import { newReview, ratings, type Review } from "@studiolo/contract/reviews/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import type { z } from "zod";
import { FieldFrame, useField } from "../components/forms/FieldFrame";
import { SubmitButton } from "../components/forms/SubmitButton";
import { TextField } from "../components/forms/TextField";
import { useEntryForm, type EntryForm } from "../components/forms/useEntryForm";
import { Row } from "../components/layout";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Tappable } from "../components/Tappable";
import { useWriteReview } from "./api";
import { Star } from "./Stars";

type ReviewValues = z.input<typeof newReview>;

function RatingField({ form }: { form: EntryForm<ReviewValues> }): ReactNode {
  const { value = 0, error, onChange } = useField<number, ReviewValues>({ form, name: "rating" });
  return (
    <FieldFrame label="Your rating" error={error}>
      <Row role="radiogroup" aria-label="Your rating">
        {ratings.map((step) => (
          <Tappable
            key={step}
            role="radio"
            spoken={countText(step, "star")}
            isChosen={step === value}
            onPress={() => onChange(step)}
          >
            <Star isLit={step <= value} size={44} />
          </Tappable>
        ))}
      </Row>
    </FieldFrame>
  );
}

interface ReviewSheetProps {
  studioId: string;
  bookingId: string;
  review: Review | null;
  onClose(): void;
}

export function ReviewSheet({ studioId, bookingId, review, onClose }: ReviewSheetProps): ReactNode {
  const writeReview = useWriteReview();
  const form = useEntryForm({
    schema: newReview,
    defaults: { rating: review?.rating ?? 0, text: review?.text ?? "" },
    async onSubmit(values) {
      await writeReview({ ...values, studioId, bookingId, as: "client" });
      showToast("Thank you for your review");
      onClose();
    },
  });
  return (
    <Sheet title="How was your visit?" onClose={onClose} isEdited={form.isEdited}>
      <RatingField form={form} />
      <TextField
        form={form}
        name="text"
        label="Your review"
        kind="paragraph"
        hint="The studio reads it first. Its website shows your first name only."
      />
      <SubmitButton form={form} label="Send review" />
    </Sheet>
  );
}
