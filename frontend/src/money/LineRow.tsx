import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { ListRow } from "../components/ListRow";
import { useStudio } from "../store/hooks";
import { Amount } from "./Amount";

const datePrefixes: Record<BalanceLine["kind"], string> = {
  visit: "",
  pass: "Pass, sold ",
  opening: "Imported ",
};

interface LineRowProps {
  line: BalanceLine;
  /** `spoken` says what a tap does: "Take payment". */
  press?: { spoken: string; onPress(): unknown };
}

export function LineRow({ line, press }: LineRowProps): ReactNode {
  const { money } = useStudio();
  const amount = Math.abs(line.amount);
  const detail = datePrefixes[line.kind] + dateText(line.date);
  return (
    <ListRow
      title={line.title}
      detail={amount === line.price ? detail : `${detail} · price ${money(line.price)}`}
      trailing={<Amount text={money(amount)} />}
      spoken={press && `${press.spoken}: ${line.title}, ${detail}, ${money(amount)}`}
      onPress={press?.onPress}
    />
  );
}
