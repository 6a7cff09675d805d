import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

export function ShortcutsCard(): ReactNode {
  const { role } = useStudio();
  return (
    <Card title="When plans change">
      {role === "manager" ? (
        <RowList>
          <ListRow
            icon="thermometer"
            title="Someone is ill"
            detail="Find a substitute, or cancel"
            onPress={() => goTo("Absence")}
          />
          <ListRow
            icon="moon"
            title="Close the studio"
            detail="Cancel whole days and tell everyone"
            onPress={() => goTo("CloseStudio")}
          />
        </RowList>
      ) : (
        <ListRow icon="moon" title="Ask for time off" onPress={() => goTo("RequestTimeOff")} />
      )}
    </Card>
  );
}
