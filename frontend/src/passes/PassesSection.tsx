import type { Pass } from "@studiolo/contract/passes/shapes";
import { useState, type ReactNode } from "react";
import { Card } from "../components/Card";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { isLive } from "./labels";
import { PassRows } from "./PassRows";
import { SellPassSheet } from "./SellPassSheet";

interface PassesSectionProps {
  clientId: string;
  clientName: string;
  passes: Pass[];
}

/** The passes on a client's card. A trainer sees what is left on them, and no more. */
export function PassesSection({ clientId, clientName, passes }: PassesSectionProps): ReactNode {
  const isManager = useStudio().role === "manager";
  const [isSelling, setIsSelling] = useState(false);
  const sell = { label: "Sell pass", onPress: () => setIsSelling(true) };
  return (
    <Card title="Passes" link={isManager ? sell : undefined} testID="passes">
      {passes.length === 0 ? (
        <Text ink="second">No passes yet.</Text>
      ) : (
        <PassRows
          passes={passes}
          shownAtFirst={passes.filter(isLive).length + 1}
          onOpen={isManager ? ({ id }) => goTo("PassDetail", { passId: id }) : undefined}
        />
      )}
      {isSelling && (
        <SellPassSheet clientId={clientId} clientName={clientName} onClose={() => setIsSelling(false)} />
      )}
    </Card>
  );
}
