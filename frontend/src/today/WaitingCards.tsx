import { waitingKind, type Waiting } from "@studiolo/contract/today/waiting";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useDeskActions } from "./useDeskActions";
import { keyOfLine, WaitingRow } from "./WaitingRow";
import { waitingWording } from "./waitingWording";

/** A card for each kind that has something waiting, with its first lines. */
export function WaitingCards({ waiting }: { waiting: Waiting }): ReactNode {
  const actions = useDeskActions();
  const cards = waitingKind.options.map((kind) => {
    const { count, items } = waiting[kind];
    const { title } = waitingWording[kind];
    const seeAll = {
      label: `See all ${count}`,
      spoken: `${title}: see all ${count}`,
      onPress: () => goTo("Waiting", { kind }),
    };
    if (count === 0) return null;
    return (
      <Card key={kind} title={title} link={count > items.length ? seeAll : undefined}>
        <RowList>
          {items.map((line) => (
            <WaitingRow key={keyOfLine(line)} line={line} actions={actions} />
          ))}
        </RowList>
      </Card>
    );
  });
  return (
    <>
      {cards}
      {actions.sheet}
    </>
  );
}
