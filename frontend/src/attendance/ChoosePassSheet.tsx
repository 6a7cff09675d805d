import type { RegisterRow } from "@studiolo/contract/attendance/register";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { dateText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { useUpdateBooking } from "../bookings/api";
import { useClientCard } from "../cards/api";
import { Blank } from "../components/Blank";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { StatusPill } from "../components/StatusPill";
import { useStudio } from "../store/hooks";

export function ChoosePassSheet({ row, onClose }: { row: RegisterRow; onClose(): void }): ReactNode {
  const { money } = useStudio();
  const card = useClientCard({ clientId: row.clientId });
  const updateBooking = useUpdateBooking();

  async function choose(passId: string | null): Promise<void> {
    await updateBooking({ bookingId: row.id, status: row.status, passId });
    onClose();
    showToast(passId ? "The visit was taken from the pass" : "The visit is back on the pass");
  }

  return (
    <Sheet title="Choose the pass" lead={`${row.name}, this booking only`} onClose={onClose}>
      <Loaded reading={card}>
        {({ passes }) => (
          <RowList>
            {passes.length === 0 && (
              <Blank icon="credit-card" title="No pass" text="A manager can sell one from the card." />
            )}
            {passes.map((pass) => (
              <ListRow
                key={pass.id}
                icon="credit-card"
                title={pass.name}
                detail={`${visitsLeftText(pass)} · until ${dateText(pass.expiresAt)}`}
                trailing={pass.id === row.passId && <StatusPill label="In use" tone="good" />}
                onPress={pass.id === row.passId ? undefined : () => choose(pass.id)}
              />
            ))}
            {row.passId !== null && (
              <ListRow
                icon="slash"
                title="No pass"
                detail={`The visit costs ${money(row.price)}`}
                onPress={() => choose(null)}
              />
            )}
          </RowList>
        )}
      </Loaded>
    </Sheet>
  );
}
