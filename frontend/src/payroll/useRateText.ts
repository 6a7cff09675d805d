import { rateText } from "@studiolo/contract/payroll/rateText";
import type { PayRate } from "@studiolo/contract/payroll/shapes";
import { useStudio } from "../store/hooks";

export function useRateText(): (rate: PayRate | null) => string {
  const { studio, words } = useStudio();
  return (rate) => (rate ? rateText(rate, studio.currency, words) : "No rate set");
}
