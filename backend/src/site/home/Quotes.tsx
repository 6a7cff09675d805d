import { ratings } from "@studiolo/contract/reviews/routes";
import { ratingText, starOutline } from "@studiolo/contract/reviews/stars";
import { dayOf } from "@studiolo/contract/time";
import type { Words } from "@studiolo/contract/vocabulary";
import { countText, monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useSite } from "../parts/useSite";
import type { Quote, Score } from "./homeSql";

export function authorOf({ firstName }: Quote, words: Words): string {
  return firstName || `A ${words.client}`;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const outlines = ratings.map((_, index) => starOutline(index));
  const lit = Math.round(rating);
  return (
    <svg className="stars" viewBox="0 0 120 24" role="img" aria-label={ratingText(rating)}>
      <path className="lit" d={outlines.slice(0, lit).join("")} />
      {lit < outlines.length && <path d={outlines.slice(lit).join("")} />}
    </svg>
  );
}

export function AverageScore({ score }: { score: Score }): ReactNode {
  return (
    <div className="row score">
      <b>{score.average.toFixed(1)}</b>
      <div>
        <Stars rating={score.average} />
        <small>{countText(score.count, "published review")}</small>
      </div>
    </div>
  );
}

export function Quotes({ quotes }: { quotes: Quote[] }): ReactNode {
  const { studio, words } = useSite();
  return (
    <ul className="quotes">
      {quotes.map((quote, index) => (
        <li key={index} className="card stack tight">
          <Stars rating={quote.rating} />
          {quote.text && <blockquote className="typed">{quote.text}</blockquote>}
          <small>
            <b>{authorOf(quote, words)}</b>
            {` · ${monthText(dayOf(quote.at, studio.timeZone))}`}
          </small>
        </li>
      ))}
    </ul>
  );
}
