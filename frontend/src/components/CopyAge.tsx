import type { Route } from "@studiolo/contract/route";
import type { ReactNode } from "react";
import { copyKey } from "../api/copies/copyKeys";
import { inActiveStudio } from "../api/studioRequest";
import { useIsOffline, useMembership } from "../store/hooks";
import { useLastUpdate } from "../store/useLastUpdate";
import { Banner } from "./Banner";

interface CopyAgeProps {
  route: Route;
  request: object;
}

function AgeBanner({ route, request }: CopyAgeProps): ReactNode {
  const own = useLastUpdate(copyKey(route, inActiveStudio(route, request, useMembership())));
  const newest = useLastUpdate();
  if (!own || own === newest) return null;
  return <Banner tone="neutral" icon="clock" text={`This page was last updated ${own}.`} />;
}

/** For a record that is saved when it is opened, and so can be older than the offline banner says. */
export function CopyAge(props: CopyAgeProps): ReactNode {
  return useIsOffline() && <AgeBanner {...props} />;
}
