import { limits } from "@studiolo/contract/limits";
import { waitingKind } from "@studiolo/contract/today/waiting";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useParams } from "../navigation/goTo";
import { useWaiting } from "./api";
import { useDeskActions } from "./useDeskActions";
import { WaitingRows } from "./WaitingRows";
import { waitingWording } from "./waitingWording";

export function WaitingScreen(): ReactNode {
  const kind = waitingKind.catch("unconfirmed").parse(useParams<"Waiting">().kind);
  const reading = useWaiting({ kind });
  const actions = useDeskActions();
  const { title, lead, none } = waitingWording[kind];
  const { count = 0, items = [] } = reading.data?.[kind] ?? {};
  const pendingIds = reading.data?.unconfirmed?.items.flatMap(({ bookingIds }) => bookingIds) ?? [];
  // One request takes as many marks as a session can have bookings.
  const unconfirmed = pendingIds.slice(0, limits.capacity);

  return (
    <Page
      area="Today"
      title={title}
      lead={lead}
      onRefresh={reading.refetch}
      footer={
        unconfirmed.length > 1 && (
          <Button
            label={`Confirm ${unconfirmed.length} bookings`}
            onPress={() => actions.confirm(unconfirmed)}
          />
        )
      }
      narrow
    >
      <Loaded reading={reading}>
        {(waiting) => (
          <Card title={count > items.length ? `The first ${items.length} of ${count}` : undefined}>
            {count === 0 ? (
              <Blank icon="check" title={none} />
            ) : (
              <WaitingRows waiting={waiting} actions={actions} />
            )}
          </Card>
        )}
      </Loaded>
      {actions.sheet}
    </Page>
  );
}
