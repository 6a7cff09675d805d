interface Spelling {
  format: Intl.NumberFormat;
  digits: number;
}

const spellings = new Map<string, Spelling>();

function learnSpelling(currency: string): Spelling {
  const format = new Intl.NumberFormat("en", { style: "currency", currency });
  const spelling = { format, digits: format.resolvedOptions().maximumFractionDigits ?? 2 };
  spellings.set(currency, spelling);
  return spelling;
}

const spellingOf = (currency: string): Spelling => spellings.get(currency) ?? learnSpelling(currency);

export function minorDigits(currency: string): number {
  return spellingOf(currency).digits;
}

/** 1250 in EUR is "€12.50". */
export function moneyText(amount: number, currency: string): string {
  const { format, digits } = spellingOf(currency);
  return format.format(amount / 10 ** digits);
}

/** 1250 in EUR is "12.50", for inputs and exports. */
export function plainAmount(amount: number, currency: string): string {
  const digits = minorDigits(currency);
  return (amount / 10 ** digits).toFixed(digits);
}

/**
 * Reads a typed amount into minor units, with a comma or a point for decimals.
 * Gives null for what is malformed or ambiguous, such as "12,5,0", or "1.234" in EUR.
 */
export function readAmount(typed: string, currency: string): number | null {
  const digits = minorDigits(currency);
  const compact = typed.trim().replace(/[\s'’](?=\d{3}(\D|$))/g, "");
  const decimal = digits > 0 ? /^(.*)([.,])(\d*)$/.exec(compact) : null;
  const [, whole = compact, mark, fraction = ""] = decimal ?? [];
  const grouping = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.exec(whole)?.[1];
  const isWellFormed = /^\d*$/.test(whole) || (grouping !== undefined && grouping !== mark);
  if (!isWellFormed || fraction.length > digits || whole + fraction === "") return null;
  return Number(whole.replace(/\D/g, "") + fraction.padEnd(digits, "0"));
}
