import type { Waiting, WaitingKind, WaitingLine } from "@studiolo/contract/today/waiting";
import { countText, momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { endingPassText } from "../clients/listWording";
import { Button } from "../components/Button";
import { ListRow, RowList } from "../components/ListRow";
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

/** The lines of whichever kinds are given, each with its action. */
export function WaitingRows({
  waiting,
  actions,
}: {
  waiting: Partial<Waiting>;
  actions: DeskActions;
}): ReactNode {
  const { unconfirmed, unmarked, unpaid, refunds, ending } = waiting;
  return (
    <RowList>
      {unconfirmed?.items.map((line) => (
        <UnconfirmedRow key={line.bookingIds[0]} line={line} actions={actions} />
      ))}
      {unmarked?.items.map((line) => (
        <UnmarkedRow key={line.sessionId} line={line} />
      ))}
      {unpaid?.items.map((line) => (
        <UnpaidRow key={line.clientId} line={line} actions={actions} />
      ))}
      {refunds?.items.map((line) => (
        <RefundRow key={line.bookingId} line={line} actions={actions} />
      ))}
      {ending?.items.map((line) => (
        <EndingRow key={line.passId} line={line} actions={actions} />
      ))}
    </RowList>
  );
}
