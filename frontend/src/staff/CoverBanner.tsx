import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { goTo } from "../navigation/goTo";
import type { ScreenParams } from "../navigation/screenEntry";
import { useStudio } from "../store/hooks";

/** Leads a manager to the sessions that have lost their trainer. */
export function CoverBanner({ count, filter }: { count: number; filter?: ScreenParams["Cover"] }): ReactNode {
  const { words } = useStudio();
  if (count === 0) return null;
  return (
    <Banner
      tone="caution"
      text={`${countText(count, `${words.session} needs`, `${words.sessions} need`)} cover.`}
      action={{ label: "Arrange cover", onPress: () => goTo("Cover", filter) }}
    />
  );
}
