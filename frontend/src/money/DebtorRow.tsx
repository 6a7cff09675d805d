import type { Debtor } from "@studiolo/contract/money/shapes";
import type { ReactNode } from "react";
import { CallButton } from "../cards/CallButton";
import { Avatar } from "../components/Avatar";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

export function DebtorRow({ debtor: { id, name, phone, debt } }: { debtor: Debtor }): ReactNode {
  const owed = useStudio().money(debt);
  return (
    <ListRow
      title={name}
      spoken={`${name} owes ${owed}`}
      leading={<Avatar name={name} />}
      action={phone && <CallButton name={name} phone={phone} />}
      onPress={() => goTo("ClientCard", { clientId: id })}
    >
      <Text kind="label" ink="danger">{`Owes ${owed}`}</Text>
    </ListRow>
  );
}
