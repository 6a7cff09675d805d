import type { SheetRow } from "./sheetRow";

const total =
  "(grand |sub-?|sous-)?totals?|(zwischen|end)?summe|(ins)?gesamt(summe|betrag|ergebnis)?|(teil)?ergebnis|" +
  "(общий |промежуточный )?итого?|всего";
const ofWhat = "clients|customers|rows|records|g[eé]n[eé]ral|due|owed|amount|по .*";
const totalsLabel = new RegExp(`^(sum|${total})( (${ofWhat}))?[\\s:]*(\\(?\\d.*)?$`, "i");
const totalsWord = new RegExp(`(^| )(${total})([ :]|$)`, "i");
const closingRemark =
  /^(#\s|```|(exported|generated|printed) (on|at|by|from|\d)|(source|note):|page \d|end of report|\(?\d+ (rows|records|clients))/i;

export function isSummary({ cells }: SheetRow): boolean {
  const first = cells.find((cell) => cell.trim() !== "")?.trim() ?? "";
  return totalsLabel.test(first) || closingRemark.test(first);
}

/** "Total Fitness" could be a group's sum or a firm. */
export function mayBeTotal(name: string): boolean {
  return totalsWord.test(name);
}
