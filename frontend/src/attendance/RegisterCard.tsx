import type { Register, RegisterRow } from "@studiolo/contract/attendance/register";
import type { BookingStatus } from "@studiolo/contract/bookings/routes";
import type { ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Deferred } from "../components/Deferred";
import { RowList } from "../components/ListRow";
import { useLayout } from "../components/useLayout";
import { useStudio } from "../store/hooks";
import type { OpenTask } from "./bookingTask";
import { CountStrip } from "./CountStrip";
import { RegisterLine } from "./RegisterLine";
import type { Mark } from "./useMarking";

interface RegisterCardProps {
  rows: RegisterRow[];
  session: Pick<Register, "capacity" | "isAppointment">;
  mark: Mark;
  openTask: OpenTask;
}

const linesOnAPhone = 5;

export function RegisterCard({ rows, session, mark, openTask }: RegisterCardProps): ReactNode {
  const { money, words } = useStudio();
  const { isPhone } = useLayout();
  const lines = rows.map((row, index) => (
    <Deferred key={row.id} isInView={!isPhone || index < linesOnAPhone}>
      <RegisterLine row={row} mark={mark} openTask={openTask} />
    </Deferred>
  ));
  if (session.isAppointment) return <Card title={words.Client}>{lines}</Card>;

  const thatAre = (status: BookingStatus): RegisterRow[] => rows.filter((row) => row.status === status);
  const pending = thatAre("pending");
  const due = rows.reduce((sum, { bill }) => sum + bill.due, 0);
  const confirmAll = { label: `Confirm all ${pending.length}`, onPress: () => mark(pending, "confirmed") };

  return (
    <Card title="Register" link={pending.length > 1 ? confirmAll : undefined}>
      <CountStrip
        counts={[
          { label: "Booked", value: `${rows.length} of ${session.capacity}` },
          { label: "Attended", value: thatAre("attended").length },
          { label: "No-show", value: thatAre("noshow").length },
          { label: "Due", value: money(due), ink: due > 0 ? "danger" : "navy" },
        ]}
      />
      {rows.length === 0 && (
        <Blank
          icon="users"
          title="Nobody is booked yet"
          text="Book a caller or a walk-in. Online bookings appear here by themselves."
        />
      )}
      <RowList>{lines}</RowList>
    </Card>
  );
}
