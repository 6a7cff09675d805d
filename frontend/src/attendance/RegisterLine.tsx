import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { billText } from "@studiolo/contract/money/wording";
import { memo, type ReactNode } from "react";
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
  const flags: { label: string; tone: Tone; isShown: boolean }[] = [
    { label: "First visit", tone: "action", isShown: row.isNew },
    { label: "Can't come", tone: "danger", isShown: row.cannotCome && isUnmarked(row.status) },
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
      style={styles.person}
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

export const RegisterLine = memo(function RegisterLine({
  row,
  mark,
  openTask,
}: RegisterLineProps): ReactNode {
  const { money } = useStudio();
  const { isPhone } = useLayout();
  const take = `Take ${money(row.bill.due)}`;
  const person = <Person row={row} openTask={openTask} />;
  const marks = (
    <View style={isPhone ? styles.marks : styles.wideMarks}>
      <MarkButtons row={row} mark={mark} />
    </View>
  );
  const confirm = row.status === "pending" && (
    <Button label="Confirm" spoken={`Confirm ${row.name}`} small onPress={() => mark([row], "confirmed")} />
  );
  const payment = row.bill.due > 0 && (
    <Button
      label={take}
      spoken={`${take} from ${row.name}`}
      kind="secondary"
      small
      grow={isPhone}
      onPress={() => openTask(row.id, "payment")}
    />
  );

  return isPhone ? (
    <Column gap="tight" testID="register-row" style={styles.line}>
      <Row>
        {person}
        {confirm}
      </Row>
      <Row wrap>
        {marks}
        {payment}
      </Row>
    </Column>
  ) : (
    <Row testID="register-row" style={styles.line}>
      {person}
      {confirm}
      {payment}
      {marks}
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: space.snug },
  person: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.snug },
  // They keep their place as other buttons come and go, so that a second tap cannot hit the other mark.
  marks: { minWidth: "62%" },
  wideMarks: { minWidth: 200 },
});
