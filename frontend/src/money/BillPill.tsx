import type { Bill } from "@studiolo/contract/money/shapes";
import { billText } from "@studiolo/contract/money/wording";
import type { ReactNode } from "react";
import { StatusPill } from "../components/StatusPill";
import type { Tone } from "../theme";

function toneOf({ toRefund, due, cover }: Bill): Tone {
  if (toRefund > 0 || due > 0) return "caution";
  return cover ? "action" : "good";
}

export function BillPill({ bill, currency }: { bill: Bill; currency: string }): ReactNode {
  const label = billText(bill, currency);
  return label ? <StatusPill label={label} tone={toneOf(bill)} /> : null;
}
