import type { PassDetail, PassFreeze } from "@studiolo/contract/passes/shapes";
import { rangeText } from "@studiolo/contract/wording";
import { useState, type ComponentType, type ReactNode } from "react";
import { Card } from "../components/Card";
import { SwitchRow } from "../components/forms/SwitchField";
import type { IconName } from "../components/Icon";
import { ListRow, RowList } from "../components/ListRow";
import { useStudio } from "../store/hooks";
import { AdjustSheet } from "./AdjustSheet";
import { useSharePass } from "./api";
import { EndFreezeSheet } from "./EndFreezeSheet";
import { ExtendSheet } from "./ExtendSheet";
import { FreezeSheet } from "./FreezeSheet";
import type { PassSheetProps } from "./PassChangeSheet";
import { RefundPassSheet, RestorePassSheet } from "./RefundPassSheet";

interface PassAction {
  title: string;
  icon: IconName;
  Sheet: ComponentType<PassSheetProps>;
  suits(pass: PassDetail): boolean;
}

const hasVisits = ({ status, refunded, visitsAhead }: PassDetail): boolean =>
  status !== "used" || (!refunded && visitsAhead > 0);
const isCounted = ({ visits, refunded }: PassDetail): boolean => visits !== null && !refunded;

const actions: PassAction[] = [
  { title: "Freeze", icon: "pause", Sheet: FreezeSheet, suits: hasVisits },
  { title: "Extend", icon: "calendar", Sheet: ExtendSheet, suits: hasVisits },
  { title: "Adjust visits", icon: "sliders", Sheet: AdjustSheet, suits: isCounted },
  { title: "Refund", icon: "corner-up-left", Sheet: RefundPassSheet, suits: ({ refunded }) => !refunded },
  {
    title: "Undo the refund",
    icon: "rotate-ccw",
    Sheet: RestorePassSheet,
    suits: ({ refunded }) => refunded,
  },
];

export function PassActions({ pass }: { pass: PassDetail }): ReactNode {
  const { today } = useStudio();
  const sharePass = useSharePass();
  const [started, setStarted] = useState<PassAction>();
  const [ending, setEnding] = useState<PassFreeze>();
  const freezes = pass.refunded ? [] : pass.freezes;
  return (
    <Card title="Manage">
      <RowList>
        {freezes.map((freeze) => (
          <ListRow
            key={freeze.id}
            icon="play"
            title={freeze.to < today ? "Shorten a past freeze" : "End freeze early"}
            detail={rangeText(freeze)}
            onPress={() => setEnding(freeze)}
          />
        ))}
        {actions
          .filter((action) => action.suits(pass))
          .map((action) => (
            <ListRow
              key={action.title}
              icon={action.icon}
              title={action.title}
              onPress={() => setStarted(action)}
            />
          ))}
      </RowList>
      {(pass.hasFamily || pass.shared) && !pass.refunded && (
        <SwitchRow
          label="Share with the family"
          hint="Every card of the same account can use it."
          isOn={pass.shared}
          onChange={(shared) => sharePass({ passId: pass.id, shared })}
        />
      )}
      {started && <started.Sheet pass={pass} onClose={() => setStarted(undefined)} />}
      {ending && <EndFreezeSheet pass={pass} freeze={ending} onClose={() => setEnding(undefined)} />}
    </Card>
  );
}
