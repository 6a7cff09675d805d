import type { NoticeGroup } from "@studiolo/contract/notices/kinds";
import { clientsOnly, managers, staffRoles, type Role } from "@studiolo/contract/route";

interface SwitchLabel {
  label: string;
  hint?: string;
  /** Who gets such notices. */
  roles: readonly Role[];
}

/** One account can span several fields, so these use no field's words. */
export const switchLabels: Record<NoticeGroup, SwitchLabel> = {
  new_bookings: { label: "New bookings", roles: staffRoles },
  cancellations: { label: "Cancelled and moved bookings", roles: staffRoles },
  inbox: { label: "Messages and enquiries", roles: managers },
  schedule: { label: "Requests and schedule changes", roles: staffRoles },
  reviews: { label: "New reviews", roles: managers },
  sales: { label: "Passes bought online", roles: managers },
  confirmations: { label: "Confirmations", roles: clientsOnly },
  changes: { label: "Changes to my bookings", hint: "Always sent by e-mail too", roles: clientsOnly },
  waitlist: { label: "Waitlist", hint: "Always sent by e-mail too", roles: clientsOnly },
  reminders: { label: "Reminders", hint: "While you can still cancel", roles: clientsOnly },
  replies: { label: "Replies in chat", roles: clientsOnly },
  passes: { label: "My passes", hint: "When one changes or is running out", roles: clientsOnly },
};
