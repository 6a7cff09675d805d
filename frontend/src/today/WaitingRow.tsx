import type { WaitingKind, WaitingLine } from "@studiolo/contract/today/waiting";
import { countText, momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { endingPassText } from "../clients/listWording";
import { Button } from "../components/Button";
import { ListRow } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import type { DeskActions } from "./useDeskActions";

interface RowProps<Kind extends WaitingKind> {
  line: WaitingLine<Kind>;
  actions: DeskActions;
}

function UnconfirmedRow({ line, actions }: RowProps<"unconfirmed">): ReactNode {
  const { studio } = useStudio();
  const laterDates = line.bookingIds.length - 1;
  const more = laterDates > 0 ? `, and ${countText(laterDates, "more date")}` : "";
  return (
    <ListRow
      title={line.name}
      detail={`${line.serviceName}, ${momentText(line.start, studio.timeZone)}${more}`}
      onPress={() => goTo("SessionDetail", { sessionId: line.sessionId })}
      action={
        <Button
          label="Confirm"
          spoken={`Confirm ${line.name}`}
          kind="secondary"
          small
          onPress={() => actions.confirm(line.bookingIds)}
        />
      }
    />
  );
}

function UnmarkedRow({ line }: Pick<RowProps<"unmarked">, "line">): ReactNode {
  const { studio } = useStudio();
  return (
    <ListRow
      title={line.serviceName}
      detail={`${momentText(line.start, studio.timeZone)} · ${line.trainerName}`}
      trailing={<StatusPill label={`${line.bookings} to mark`} tone="caution" />}
      onPress={() => goTo("SessionDetail", { sessionId: line.sessionId })}
    />
  );
}

function UnpaidRow({ line, actions }: RowProps<"unpaid">): ReactNode {
  const take = `Take ${useStudio().money(line.amount)}`;
  return (
    <ListRow
      title={line.name}
      onPress={() => goTo("ClientCard", { clientId: line.clientId })}
      action={
        <Button
          label={take}
          spoken={`${take} from ${line.name}`}
          kind="secondary"
          small
          onPress={() => actions.takePayment(line)}
        />
      }
    />
  );
}

function RefundRow({ line, actions }: RowProps<"refunds">): ReactNode {
  const { studio, money } = useStudio();
  const refund = `Refund ${money(line.amount)}`;
  return (
    <ListRow
      title={line.name}
      detail={`${line.serviceName}, ${momentText(line.start, studio.timeZone)}`}
      onPress={() => goTo("ClientCard", { clientId: line.clientId })}
      action={
        <Button
          label={refund}
          spoken={`${refund} to ${line.name}`}
          kind="secondary"
          small
          onPress={() => actions.refund(line)}
        />
      }
    />
  );
}

function EndingRow({ line, actions }: RowProps<"ending">): ReactNode {
  const isManager = useStudio().role === "manager";
  return (
    <ListRow
      title={line.name}
      detail={endingPassText(line.pass)}
      onPress={() => goTo("ClientCard", { clientId: line.clientId })}
      action={
        isManager && (
          <Button
            label="Sell pass"
            spoken={`Sell a pass to ${line.name}`}
            kind="secondary"
            small
            onPress={() => actions.sellPass(line)}
          />
        )
      }
    />
  );
}

export function keyOfLine(line: WaitingLine): string {
  if (line.kind === "unconfirmed") return `${line.clientId} ${line.sessionId}`;
  if (line.kind === "unmarked") return line.sessionId;
  return line.kind === "refunds" ? line.bookingId : line.clientId;
}

/** A line of any kind, with its action. */
export function WaitingRow({ line, actions }: RowProps<WaitingKind>): ReactNode {
  switch (line.kind) {
    case "unconfirmed":
      return <UnconfirmedRow line={line} actions={actions} />;
    case "unmarked":
      return <UnmarkedRow line={line} />;
    case "unpaid":
      return <UnpaidRow line={line} actions={actions} />;
    case "refunds":
      return <RefundRow line={line} actions={actions} />;
    case "ending":
      return <EndingRow line={line} actions={actions} />;
  }
}
