import type { FoundClient } from "@studiolo/contract/clients/search";
import type { ReactNode } from "react";
import { CallButton } from "../cards/CallButton";
import { phoneText } from "../cards/phoneText";
import { Avatar } from "../components/Avatar";
import { ListRow } from "../components/ListRow";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { remarkOn } from "./listWording";

export function ClientRow({ client }: { client: FoundClient }): ReactNode {
  const { money } = useStudio();
  const { id: clientId, name, phone, email, debt } = client;
  const detail = remarkOn(client) ?? (phone ? phoneText(phone) : email);
  const owed = debt > 0 ? `Owes ${money(debt)}` : null;
  return (
    <ListRow
      title={name}
      detail={detail ?? undefined}
      spoken={[name, detail, owed].filter(Boolean).join(", ")}
      leading={<Avatar name={name} />}
      action={<CallButton name={name} phone={phone} />}
      onPress={client.nameOnly ? undefined : () => goTo("ClientCard", { clientId })}
    >
      {owed !== null && (
        <Text kind="label" ink="danger">
          {owed}
        </Text>
      )}
    </ListRow>
  );
}
