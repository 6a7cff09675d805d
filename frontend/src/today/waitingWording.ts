import { unmarkedDays, type WaitingKind } from "@studiolo/contract/today/waiting";

export const waitingWording: Record<WaitingKind, { title: string; lead: string; none: string }> = {
  unconfirmed: {
    title: "To confirm",
    lead: "These bookings hold their place until you confirm them.",
    none: "Nothing to confirm",
  },
  unmarked: {
    title: "Unmarked",
    lead: `Attendance that is still open from the last ${unmarkedDays} days.`,
    none: "Everything is marked",
  },
  unpaid: { title: "Unpaid", lead: "The largest debt comes first.", none: "Everything is paid" },
  refunds: {
    title: "To refund",
    lead: "Bookings that were paid more than they now cost.",
    none: "Nothing to refund",
  },
  ending: {
    title: "Passes ending",
    lead: "Nearly used up or about to expire, with no newer pass.",
    none: "No pass is about to end",
  },
};
