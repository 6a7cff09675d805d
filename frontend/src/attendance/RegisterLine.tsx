import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../components/Avatar";
import { Button } from "../components/Button";
import { Icon } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { useLayout } from "../components/useLayout";
import { BillPill } from "../money/BillPill";
import { useStudio } from "../store/hooks";
import { space } from "../theme";
import type { OpenTask } from "./bookingTask";
import { MarkButtons } from "./MarkButtons";
import type { Mark } from "./useMarking";

interface RegisterLineProps {
  row: RegisterRow;
  mark: Mark;
  openTask: OpenTask;
}

function Person({ row }: { row: RegisterRow }): ReactNode {
  const { studio, money } = useStudio();
  const otherDebt = row.debt - (row.status === "attended" ? row.bill.due : 0);
  return (
    <Column grow gap="hair">
      <Text kind="strong">{row.name}</Text>
      <Row wrap gap="hair">
        {row.isNew && <StatusPill label="First visit" tone="action" />}
        {row.cannotCome && isUnmarked(row.status) && <StatusPill label="Can’t come" tone="danger" />}
        <BillPill bill={row.bill} currency={studio.currency} />
        {otherDebt > 0 && <StatusPill label={`Also owes ${money(otherDebt)}`} tone="danger" />}
      </Row>
      {row.note !== "" && (
        <Text kind="detail" numberOfLines={1}>
          {row.note}
        </Text>
      )}
    </Column>
  );
}

export function RegisterLine({ row, mark, openTask }: RegisterLineProps): ReactNode {
  const { money } = useStudio();
  const { isPhone } = useLayout();
  const take = `Take ${money(row.bill.due)}`;
  const marks = <MarkButtons row={row} mark={mark} />;
  return (
    <View testID="register-row" style={[styles.line, !isPhone && styles.wideLine]}>
      <Tappable
        spoken={`More for ${row.name}`}
        onPress={() => openTask(row.id, "menu")}
        style={[styles.person, !isPhone && styles.widePerson]}
      >
        <Avatar name={row.name} />
        <Person row={row} />
        <Icon name="more-horizontal" ink="faint" />
      </Tappable>
      <Row wrap={isPhone}>
        {isPhone && marks}
        {row.status === "pending" && (
          <Button
            label="Confirm"
            spoken={`Confirm ${row.name}`}
            small
            grow={isPhone}
            onPress={() => mark([row], "confirmed")}
          />
        )}
        {row.bill.due > 0 && (
          <Button
            label={take}
            spoken={`${take} from ${row.name}`}
            kind="secondary"
            small
            grow={isPhone}
            onPress={() => openTask(row.id, "payment")}
          />
        )}
        {!isPhone && <View style={styles.wideMarks}>{marks}</View>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.tight, paddingVertical: space.snug },
  wideLine: { flexDirection: "row", alignItems: "center", gap: space.base },
  person: { flexDirection: "row", alignItems: "center", gap: space.snug },
  widePerson: { flex: 1 },
  wideMarks: { minWidth: 200 },
});
