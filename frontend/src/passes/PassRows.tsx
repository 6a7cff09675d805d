import type { Pass } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { ListRow, RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { expiryText, freezeText, statusLook } from "./labels";

function PassRow({ pass, onPress }: { pass: Pass; onPress?(): void }): ReactNode {
  const status = statusLook(pass);
  const visits = visitsLeftText(pass) + (pass.shared ? " · shared" : "");
  const dates = [expiryText(pass), freezeText(pass)].filter(Boolean).join("\n");
  return (
    <ListRow
      title={pass.name}
      detail={visits}
      spoken={`${pass.name}, ${status.label}, ${visits}, ${expiryText(pass)}`}
      trailing={<StatusPill {...status} />}
      onPress={onPress}
    >
      <Text kind="detail" ink="faint">
        {dates}
      </Text>
    </ListRow>
  );
}

interface PassRowsProps<Item> {
  passes: Item[];
  /** The rest wait behind a button. */
  shownAtFirst: number;
  onOpen?(pass: Item): void;
}

export function PassRows<Item extends Pass>({
  passes,
  shownAtFirst,
  onOpen,
}: PassRowsProps<Item>): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? passes : passes.slice(0, shownAtFirst);
  const hiddenCount = passes.length - shown.length;
  return (
    <RowList>
      {shown.map((pass) => (
        <PassRow key={pass.id} pass={pass} onPress={onOpen && (() => onOpen(pass))} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${countText(hiddenCount, "earlier pass", "earlier passes")}`}
          kind="quiet"
          small
          onPress={() => setShowsAll(true)}
        />
      )}
    </RowList>
  );
}
