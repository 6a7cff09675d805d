import type { MonthPay } from "@studiolo/contract/payroll/shapes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../components/Avatar";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Column, Row } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { TableHead, TableRow, type TableColumn } from "../components/Table";
import { Text } from "../components/Text";
import { PersonCell } from "../staff/PersonCell";
import { useStudio } from "../store/hooks";
import { corner, palette } from "../theme";
import { useRateText } from "./useRateText";

interface PayListProps {
  items: MonthPay[];
  onOpen(staffId: string): void;
  onPayOut(staffId: string): void;
}

const figures = [
  { title: "Total", key: "total" },
  { title: "Paid out", key: "paid" },
  { title: "Balance", key: "balance" },
] as const;

function Figure({ pay, of }: { pay: MonthPay; of: (typeof figures)[number]["key"] }): ReactNode {
  const { money } = useStudio();
  return (
    <Text kind={of === "balance" ? "strong" : "body"} ink={pay[of] < 0 ? "danger" : "text"}>
      {money(pay[of])}
    </Text>
  );
}

function PayoutButton({ pay, onPayOut }: { pay: MonthPay } & Pick<PayListProps, "onPayOut">): ReactNode {
  if (pay.balance <= 0) return null;
  return (
    <Button
      small
      kind="secondary"
      label="Add payout"
      spoken={`Add payout for ${pay.name}`}
      onPress={() => onPayOut(pay.staffId)}
    />
  );
}

/** The rate, and whatever else the figures alone would not explain. */
function useTermsText(): (pay: MonthPay) => string {
  const { money } = useStudio();
  const rateText = useRateText();
  return ({ rate, isRemoved, carried }) => {
    const overpaid = carried > 0 && `${money(carried)} overpaid earlier`;
    return [rateText(rate), isRemoved && "Former staff", overpaid].filter(Boolean).join(" · ");
  };
}

export function PayCards({ items, onOpen, onPayOut }: PayListProps): ReactNode {
  const termsText = useTermsText();
  return items.map((pay) => (
    <Card key={pay.staffId} testID="pay-row">
      <RowList>
        <ListRow
          title={pay.name}
          detail={`${countText(pay.shifts, "shift")} · ${termsText(pay)}`}
          leading={<Avatar name={pay.name} />}
          onPress={() => onOpen(pay.staffId)}
        />
      </RowList>
      <Row wrap spread>
        {figures.map(({ title, key }) => (
          <Column key={key} gap="none" style={styles.figure}>
            <Text kind="caps">{title}</Text>
            <Figure pay={pay} of={key} />
          </Column>
        ))}
      </Row>
      <PayoutButton pay={pay} onPayOut={onPayOut} />
    </Card>
  ));
}

export function PayTable({ items, onOpen, onPayOut }: PayListProps): ReactNode {
  const { money } = useStudio();
  const termsText = useTermsText();
  const columns: TableColumn<MonthPay>[] = [
    {
      title: "Name and rate",
      share: 2.4,
      cell: (pay) => <PersonCell name={pay.name} detail={termsText(pay)} />,
    },
    { title: "Shifts", share: 0.7, align: "right", cell: ({ shifts }) => shifts },
    ...figures.map(({ title, key }): TableColumn<MonthPay> => ({
      title,
      share: 1.2,
      align: "right",
      cell: (pay) => <Figure pay={pay} of={key} />,
    })),
  ];
  return (
    <Card>
      <View style={styles.head}>
        <TableHead columns={columns} />
      </View>
      <RowList>
        {items.map((pay) => (
          <Row key={pay.staffId} gap="none" testID="pay-row">
            <Column grow>
              <TableRow
                columns={columns}
                item={pay}
                spoken={`${pay.name}, total ${money(pay.total)}, balance ${money(pay.balance)}`}
                onPress={() => onOpen(pay.staffId)}
              />
            </Column>
            <View style={styles.action}>
              <PayoutButton pay={pay} onPayOut={onPayOut} />
            </View>
          </Row>
        ))}
      </RowList>
    </Card>
  );
}

const actionWidth = 104;

const styles = StyleSheet.create({
  figure: { minWidth: "30%" },
  head: { paddingRight: actionWidth, borderRadius: corner.small, backgroundColor: palette.navyWash },
  action: { width: actionWidth },
});
