import type { Debtor } from "@studiolo/contract/money/shapes";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { ListRow } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { Amount } from "./Amount";

export function DebtorRow({ debtor, action }: { debtor: Debtor; action?: ReactNode }): ReactNode {
  const debt = useStudio().money(debtor.debt);
  return (
    <ListRow
      title={debtor.name}
      spoken={`${debtor.name} owes ${debt}`}
      leading={<Avatar name={debtor.name} />}
      trailing={<Amount text={debt} ink="danger" />}
      action={action}
      onPress={() => goTo("ClientCard", { clientId: debtor.id })}
    />
  );
}
