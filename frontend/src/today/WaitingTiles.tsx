import type { Waiting } from "@studiolo/contract/today/waiting";
import type { ReactNode } from "react";
import { StatTile, StatTiles } from "../components/StatTile";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { waitingWording } from "./waitingWording";

const tiles = [
  { kind: "unconfirmed", tone: "action" },
  { kind: "unmarked", tone: "caution" },
  { kind: "unpaid", tone: "danger" },
  { kind: "ending", tone: "action" },
] as const;

export function WaitingTiles({ waiting }: { waiting: Waiting }): ReactNode {
  const { money } = useStudio();
  return (
    <StatTiles>
      {tiles.map(({ kind, tone }) => (
        <StatTile
          key={kind}
          label={waitingWording[kind].title}
          value={kind === "unpaid" ? money(waiting.unpaid.total) : String(waiting[kind].count)}
          tone={waiting[kind].count > 0 ? tone : "good"}
          onPress={() => goTo("Waiting", { kind })}
        />
      ))}
    </StatTiles>
  );
}
