import { limits } from "@studiolo/contract/limits";
import { waitingKind } from "@studiolo/contract/today/waiting";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { useParams } from "../navigation/goTo";
import { useWaiting } from "./api";
import { useDeskActions } from "./useDeskActions";
import { keyOfLine, WaitingRow } from "./WaitingRow";
import { waitingWording } from "./waitingWording";

export function WaitingScreen(): ReactNode {
  const kind = waitingKind.catch("unconfirmed").parse(useParams<"Waiting">().kind);
  const lines = useWaiting({ kind });
  const actions = useDeskActions();
  const { title, lead, none } = waitingWording[kind];
  const pendingIds =
    lines.data?.flatMap((line) => (line.kind === "unconfirmed" ? line.bookingIds : [])) ?? [];
  // One request takes as many marks as a session can have bookings.
  const unconfirmed = pendingIds.slice(0, limits.capacity);

  return (
    <Page
      area="Today"
      title={title}
      lead={lead}
      footer={
        unconfirmed.length > 1 && (
          <Button
            label={`Confirm ${unconfirmed.length} bookings`}
            onPress={() => actions.confirm(unconfirmed)}
          />
        )
      }
      narrow
      fixed
    >
      <PagedList
        pages={lines}
        keyOf={keyOfLine}
        row={(line) => <WaitingRow key={keyOfLine(line)} line={line} actions={actions} />}
        blank={<Blank icon="check" title={none} />}
      />
      {actions.sheet}
    </Page>
  );
}
