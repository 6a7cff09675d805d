import type { Closure } from "@studiolo/contract/closures/routes";
import { rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { goTo } from "../navigation/goTo";
import { useClosures } from "../sessions/api";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { useReopenStudio } from "./api";
import { lengthText } from "./lengthText";

function ClosureRow({ closure }: { closure: Closure }): ReactNode {
  const { words, today } = useStudio();
  const reopenStudio = useReopenStudio();
  const dates = rangeText(closure);

  async function reopen(): Promise<void> {
    const isSure = await askFirst({
      title: `Reopen ${dates}?`,
      text: `The timetable comes back without its bookings, and ${words.clients} who lost one are asked to book again. Passes keep the days that they gained.`,
      confirmLabel: "Reopen",
      keepLabel: "Stay closed",
    });
    if (!isSure) return;
    const { restored } = await reopenStudio({ closureId: closure.id });
    showToast(restored > 0 ? `Open again, with ${sessionCountText(restored, words)} back` : "Open again");
  }

  return (
    <ListRow
      title={dates}
      detail={[closure.note, lengthText(closure), closure.extendPasses && "Passes extended"]
        .filter(Boolean)
        .join(" · ")}
      action={
        closure.to >= today && (
          <Button label="Reopen" spoken={`Reopen ${dates}`} kind="secondary" small onPress={reopen} />
        )
      }
    />
  );
}

function ClosureList({ title, closures }: { title: string; closures: Closure[] }): ReactNode {
  if (closures.length === 0) return null;
  return (
    <Card title={title}>
      <RowList>
        {closures.map((closure) => (
          <ClosureRow key={closure.id} closure={closure} />
        ))}
      </RowList>
    </Card>
  );
}

export function ClosuresScreen(): ReactNode {
  const { words, today } = useStudio();
  const closures = useClosures({});
  const close = { label: "Close the studio", icon: "moon", onPress: () => goTo("CloseStudio") } as const;
  return (
    <Page area="Studio" title="Closed days" action={close} onRefresh={closures.refetch} narrow>
      <Loaded reading={closures}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <Blank
                icon="moon"
                title="No closed days"
                text={`Closing for a holiday cancels its ${words.sessions}, extends passes and tells everyone, in one step.`}
              />
            )}
            <ClosureList title="Coming" closures={items.filter(({ to }) => to >= today)} />
            <ClosureList title="Past" closures={items.filter(({ to }) => to < today).reverse()} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
