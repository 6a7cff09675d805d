import { useMemo, type ReactNode } from "react";
import { useBackgroundSync } from "../api/useBackgroundSync";
import { useMyWaitlist, usePastBookings, useUpcomingBookings } from "../myBookings/api";
import { useMyPasses } from "../passes/api";
import { useMe, useMembership, useStudio } from "../store/hooks";
import { refreshStudioCopies, studioCopyTopics } from "./refreshStudioCopies";

// What is on the screen goes first.
const delayMs = 1500;

function StudioCopies(): ReactNode {
  const { studio, today } = useStudio();
  const sync = useMemo(() => refreshStudioCopies(studio.id, today), [studio.id, today]);
  useBackgroundSync(sync, studioCopyTopics, delayMs);
  return null;
}

function OwnCopies(): ReactNode {
  useUpcomingBookings();
  usePastBookings();
  useMyWaitlist({});
  useMyPasses({});
  return null;
}

/** Keeps ready what has to open offline, whether or not its screen has been visited. */
export function CopyKeeper(): ReactNode {
  const active = useMembership();
  const isClientAnywhere = useMe().memberships.some(({ role }) => role === "client");
  return (
    <>
      {active && active.role !== "client" && <StudioCopies key={active.role} />}
      {isClientAnywhere && <OwnCopies />}
    </>
  );
}
