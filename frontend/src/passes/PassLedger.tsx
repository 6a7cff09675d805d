import type { LedgerLine, PassDetail } from "@studiolo/contract/passes/shapes";
import { gainText, ledgerLabels } from "@studiolo/contract/passes/wording";
import { dayOf } from "@studiolo/contract/time";
import { dateText, momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { Amount } from "../money/Amount";

function Gain({ count, unit }: { count: number; unit: string }): ReactNode {
  return count !== 0 && <Amount text={gainText(count, unit)} ink={count > 0 ? "good" : "text"} />;
}

function LedgerRow({ line, timeZone }: { line: LedgerLine; timeZone: string }): ReactNode {
  const { kind, visit, note } = line;
  const visited = visit && [visit.serviceName, visit.usedBy].filter(Boolean).join(" · ");
  const isPlainVisit = kind === "visit" && visited !== null;
  return (
    <ListRow
      title={isPlainVisit ? visited : ledgerLabels[kind]}
      detail={isPlainVisit ? undefined : (visited ?? note)}
      trailing={
        <View style={styles.gains}>
          <Gain count={line.visits} unit="visit" />
          <Gain count={line.days} unit="day" />
        </View>
      }
    >
      <Text kind="detail" ink="faint">
        {visit ? momentText(visit.start, timeZone) : `On ${dateText(dayOf(line.at, timeZone))}`}
      </Text>
    </ListRow>
  );
}

export function PassLedger({ pass }: { pass: PassDetail }): ReactNode {
  const { timeZone } = pass.studio;
  return (
    <Card title="History" testID="pass-ledger">
      <RowList>
        {pass.ledger.map((line) => (
          <LedgerRow key={line.id} line={line} timeZone={timeZone} />
        ))}
      </RowList>
      <ZoneNote timeZone={timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  gains: { alignItems: "flex-end" },
});
