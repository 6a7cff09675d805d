import type { BookingStatus } from "./routes";

const staffWords: Record<BookingStatus, string> = {
  pending: "To confirm",
  confirmed: "Confirmed",
  attended: "Attended",
  noshow: "No-show",
  cancelled: "Cancelled",
};
const statusWords = { staff: staffWords, client: { ...staffWords, pending: "Place held", noshow: "Missed" } };

export function bookingStatusText(status: BookingStatus, side: "client" | "staff"): string {
  return statusWords[side][status];
}
