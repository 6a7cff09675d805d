import type { FoundClient } from "@studiolo/contract/clients/search";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CallButton } from "../cards/CallButton";
import { phoneText } from "../cards/phoneText";
import { Avatar } from "../components/Avatar";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { TableHead, TableRow, type TableColumn } from "../components/Table";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { corner, minTarget, palette, space } from "../theme";
import { ClientRow } from "./ClientRow";
import { remarkOn } from "./listWording";

function NameCell({ client }: { client: FoundClient }): ReactNode {
  const remark = remarkOn(client);
  return (
    <>
      <Avatar name={client.name} size={36} />
      <Column grow gap="none">
        <Text kind="strong">{client.name}</Text>
        {remark !== undefined && <Text kind="detail">{remark}</Text>}
      </Column>
    </>
  );
}

function DebtCell({ debt }: { debt: number }): ReactNode {
  const { money } = useStudio();
  return debt > 0 && <StatusPill label={money(debt)} tone="danger" />;
}

const columns: TableColumn<FoundClient>[] = [
  { title: "Name", share: 3, cell: (client) => <NameCell client={client} /> },
  { title: "Phone", share: 1.8, cell: ({ phone }) => phone && phoneText(phone) },
  { title: "E-mail", share: 2.6, cell: ({ email }) => email },
  { title: "Debt", share: 1.1, align: "right", cell: ({ debt }) => <DebtCell debt={debt} /> },
];

export function ClientTableHead(): ReactNode {
  return (
    <View style={styles.head}>
      <TableHead columns={columns} />
    </View>
  );
}

/** The call button stands beside the pressable row, as one button cannot hold another. */
export function ClientTableRow({ client }: { client: FoundClient }): ReactNode {
  if (client.nameOnly) {
    return (
      <View style={styles.plain}>
        <ClientRow client={client} />
      </View>
    );
  }
  return (
    <Row>
      <Column grow>
        <TableRow
          columns={columns}
          item={client}
          spoken={client.name}
          onPress={() => goTo("ClientCard", { clientId: client.id })}
        />
      </Column>
      <View style={styles.call}>
        <CallButton name={client.name} phone={client.phone} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingRight: minTarget + space.tight,
    borderRadius: corner.small,
    backgroundColor: palette.navyWash,
  },
  plain: { paddingHorizontal: space.snug },
  call: { width: minTarget },
});
