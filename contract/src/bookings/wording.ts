import { moneyText } from "../currency";
import type { StudioBrief } from "../studios/routes";
import { minutesBetween, type Instant } from "../time";
import { countText, durationText, momentText } from "../wording";
import { cancelDeadline, defaultNoticeHours, isBeforeCancelDeadline } from "./deadlines";
import type { MyBooking } from "./myBooking";
import type { BookingStatus } from "./shapes";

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

/** What pays for a booking, in its client's words. Null where there is nothing to say. */
export function coverText({ bill, status, visitKept, studio }: MyBooking): string | null {
  const money = (amount: number): string => moneyText(amount, studio.currency);
  if (bill.toRefund > 0) return `${money(bill.toRefund)} to be refunded`;
  if (visitKept) return bill.cover ? `Visit kept from ${bill.cover.name}` : "Payment kept";
  if (bill.cover) return `Covered by ${bill.cover.name}`;
  if (bill.due > 0)
    return status === "attended" ? `${money(bill.due)} due` : `Pay ${money(bill.due)} at the studio`;
  return bill.paid > 0 ? "Paid" : null;
}

/** The cancel deadline of a booking, or of one that is about to be made. */
export function deadlineText(start: Instant, { cancelHours, timeZone }: StudioBrief, now: Instant): string {
  const deadline = momentText(cancelDeadline(start, cancelHours), timeZone);
  return isBeforeCancelDeadline(start, cancelHours, now)
    ? `You can cancel for free before ${deadline}.`
    : `Cancelling closed on ${deadline}.`;
}

export function placesLeftText(freePlaces: number): string {
  return freePlaces > 0 ? `${countText(freePlaces, "place")} left` : "Full";
}

const usualNotices = [0, 2, 6, 12, 24];

interface NoticeChoice {
  options: { value: number; label: string }[];
  suggested: number;
}

/** The hours of notice that someone joining a waitlist can still be given. */
export function noticeChoice(start: Instant, cancelHours: number, now: Instant): NoticeChoice {
  const usual = defaultNoticeHours(cancelHours);
  const fits = (hours: number): boolean => hours === 0 || hours * 60 < minutesBetween(now, start);
  const options = [...new Set([...usualNotices, usual])]
    .filter(fits)
    .sort((one, other) => one - other)
    .map((hours) => ({ value: hours, label: hours === 0 ? "None" : durationText(hours * 60) }));
  return { options, suggested: fits(usual) ? usual : 0 };
}
