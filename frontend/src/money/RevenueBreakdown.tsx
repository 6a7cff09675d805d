import { periodRange } from "@studiolo/contract/money/periods";
import type { PaymentFilter } from "@studiolo/contract/money/routes";
import { totalOf, type Revenue } from "@studiolo/contract/money/shapes";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import type { IconName } from "../components/Icon";
import { SideBySide } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { Amount } from "./Amount";
import { methodOption } from "./labels";

interface Part {
  label: string;
  icon: IconName;
  amount: number;
  filter: PaymentFilter;
}

function Parts({ title, parts }: { title: string; parts: Part[] }): ReactNode {
  const { money } = useStudio();
  return (
    <Card title={title}>
      {parts.length === 0 ? (
        <Text ink="second">Nothing in this period.</Text>
      ) : (
        <RowList>
          {parts.map(({ label, icon, amount, filter }) => (
            <ListRow
              key={filter.takenById ?? filter.method}
              icon={icon}
              title={label}
              spoken={`${label}, ${money(amount)}`}
              trailing={<Amount text={money(amount)} />}
              onPress={() => goTo("Payments", filter)}
            />
          ))}
        </RowList>
      )}
    </Card>
  );
}

export function RevenueBreakdown({ revenue }: { revenue: Revenue }): ReactNode {
  const range = periodRange(revenue.period, revenue.date);
  const methods = revenue.byMethod.map(({ method, amount }): Part => {
    return { ...methodOption(method), amount, filter: { ...range, method } };
  });
  const people = revenue.byStaff.map(({ staffId, name, amount }): Part => {
    return { label: name, icon: "user", amount, filter: { ...range, takenById: staffId } };
  });
  const boughtOnline = revenue[revenue.period] - totalOf(people);
  if (boughtOnline > 0) {
    people.push({
      label: "Bought online",
      icon: "globe",
      amount: boughtOnline,
      filter: { ...range, method: "online" },
    });
  }
  if (methods.length + people.length === 0) return null;
  return (
    <SideBySide>
      <Parts title="By method" parts={methods} />
      <Parts title="By who took it" parts={people} />
    </SideBySide>
  );
}
