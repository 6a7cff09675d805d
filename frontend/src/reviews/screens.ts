import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { usePendingReviewCount } from "./api";
import { ReviewsScreen } from "./ReviewsScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Reviews: undefined;
  }
}

const useWaitingCount = (): number | undefined => usePendingReviewCount({}).data?.count;

export const reviewsScreens: ScreenEntry[] = [
  { name: "Reviews", path: "reviews", component: ReviewsScreen, roles: managers, useWaitingCount },
];
