import type { BookingStatus } from "@studiolo/contract/bookings/routes";
import { bookingStatusText } from "@studiolo/contract/bookings/wording";
import type { ReactNode } from "react";
import { StatusPill } from "../components/StatusPill";
import type { Tone } from "../theme";

const statusTones: Record<BookingStatus, Tone> = {
  pending: "caution",
  confirmed: "action",
  attended: "good",
  noshow: "danger",
  cancelled: "neutral",
};

interface BookingStatusPillProps {
  status: BookingStatus;
  side: "client" | "staff";
}

export function BookingStatusPill({ status, side }: BookingStatusPillProps): ReactNode {
  return <StatusPill label={bookingStatusText(status, side)} tone={statusTones[status]} />;
}
