import { rateOn } from "@studiolo/contract/payroll/rateOn";
import type { PayStatement } from "@studiolo/contract/payroll/shapes";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { useRemoveRate } from "./api";
import { RateSheet } from "./RateSheet";
import { TakeBackButton } from "./TakeBackButton";
import { useRateText } from "./useRateText";

export function RatesCard({ statement }: { statement: PayStatement }): ReactNode {
  const { role, today } = useStudio();
  const rateText = useRateText();
  const removeRate = useRemoveRate();
  const [isSetting, setIsSetting] = useState(false);
  const { rates } = statement;
  const present = rateOn(rates, today);
  const setRate = { label: "Set rate", onPress: () => setIsSetting(true) };

  return (
    <Card title="Rate" link={role === "manager" ? setRate : undefined}>
      {rates.length === 0 ? (
        <Text ink="second">No rate is set, so work earns nothing yet.</Text>
      ) : (
        <RowList>
          {[...rates].reverse().map((rate) => (
            <ListRow
              key={rate.id}
              title={rateText(rate)}
              detail={`From ${dateText(rate.from)}`}
              trailing={rate === present && rates.length > 1 && <StatusPill label="Now" tone="good" />}
              action={
                <TakeBackButton
                  verb="Remove"
                  what={`the rate of ${rateText(rate)}`}
                  consequence={`Pay from ${dateText(rate.from)} on is counted again without it.`}
                  onAgree={() => removeRate({ rateId: rate.id })}
                />
              }
            />
          ))}
        </RowList>
      )}
      {isSetting && <RateSheet statement={statement} onClose={() => setIsSetting(false)} />}
    </Card>
  );
}
