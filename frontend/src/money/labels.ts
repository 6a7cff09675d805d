import type { Period } from "@studiolo/contract/money/periods";
import { deskMethods, type PaymentMethod } from "@studiolo/contract/money/shapes";
import { methodLabels } from "@studiolo/contract/money/wording";
import type { PassChoice } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { weekOf, type Day } from "@studiolo/contract/time";
import { dateText, longDayText, monthText, rangeText } from "@studiolo/contract/wording";
import type { Option } from "../components/Chip";
import type { IconName } from "../components/Icon";

export type MethodOption<Value> = Option<Value> & { icon: IconName };

const methodIcons: Record<PaymentMethod, IconName> = {
  // A stack of coins: the only other money icon is a dollar sign.
  cash: "database",
  card: "credit-card",
  transfer: "repeat",
  online: "globe",
};

export function methodOption(method: PaymentMethod): MethodOption<PaymentMethod> {
  return { value: method, label: methodLabels[method], icon: methodIcons[method] };
}

export const deskMethodOptions = deskMethods.map(methodOption);

export function passChoiceText(pass: PassChoice): string {
  return `${visitsLeftText(pass)} · until ${dateText(pass.expiresAt)}`;
}

export function periodText(period: Period, date: Day): string {
  if (period === "day") return longDayText(date);
  return period === "week" ? rangeText(weekOf(date)) : monthText(date);
}
