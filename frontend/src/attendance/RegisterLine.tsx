import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { billText } from "@studiolo/contract/money/wording";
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
import { space, type Tone } from "../theme";
import type { OpenTask } from "./bookingTask";
import { MarkButtons } from "./MarkButtons";
import type { Mark } from "./useMarking";

interface RegisterLineProps {
  row: RegisterRow;
  mark: Mark;
  openTask: OpenTask;
}

function Person({ row, openTask }: Omit<RegisterLineProps, "mark">): ReactNode {
  const { studio, money } = useStudio();
  const { isPhone } = useLayout();
  const flags: { label: string; tone: Tone; isShown: boolean }[] = [
    { label: "First visit", tone: "action", isShown: row.isNew },
    { label: "Can’t come", tone: "danger", isShown: row.cannotCome && isUnmarked(row.status) },
    { label: `Owes ${money(row.otherDebt)}`, tone: "danger", isShown: row.otherDebt > 0 },
  ];
  const shown = flags.filter(({ isShown }) => isShown);
  const spoken = [
    row.name,
    billText(row.bill, studio.currency),
    ...shown.map(({ label }) => label),
    "more actions",
  ];
  return (
    <Tappable
      spoken={spoken.filter(Boolean).join(", ")}
      onPress={() => openTask(row.id, "menu")}
      style={[styles.person, !isPhone && styles.widePerson]}
    >
      <Avatar name={row.name} />
      <Column grow gap="hair">
        <Text kind="strong">{row.name}</Text>
        <Row wrap gap="hair">
          <BillPill bill={row.bill} currency={studio.currency} />
          {shown.map(({ label, tone }) => (
            <StatusPill key={label} label={label} tone={tone} />
          ))}
        </Row>
        {row.note !== "" && (
          <Text kind="detail" numberOfLines={1}>
            {row.note}
          </Text>
        )}
      </Column>
      <Icon name="more-horizontal" ink="faint" />
    </Tappable>
  );
}

export function RegisterLine({ row, mark, openTask }: RegisterLineProps): ReactNode {
  const { money } = useStudio();
  const { isPhone } = useLayout();
  const take = `Take ${money(row.bill.due)}`;
  const marks = <MarkButtons row={row} mark={mark} />;
  return (
    <View testID="register-row" style={[styles.line, !isPhone && styles.wideLine]}>
      <Person row={row} openTask={openTask} />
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
