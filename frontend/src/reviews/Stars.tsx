import { ratings } from "@studiolo/contract/reviews/routes";
import { ratingText, starOutline } from "@studiolo/contract/reviews/stars";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { Row } from "../components/layout";
import { palette } from "../theme";

export function Star({ isLit, size }: { isLit: boolean; size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={starOutline()}
        fill={isLit ? palette.action : "none"}
        stroke={isLit ? palette.action : palette.inputEdge}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <Row gap="none" role="img" aria-label={ratingText(rating)} accessible>
      {ratings.map((step) => (
        <Star key={step} isLit={step <= rating} size={20} />
      ))}
    </Row>
  );
}
