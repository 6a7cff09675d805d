import { moneyText, readAmount } from "@studiolo/contract/currency";
import { limits } from "@studiolo/contract/limits";
import { email, longText, name } from "@studiolo/contract/values";
import type { z } from "zod";
import { readPhone } from "../platform/phones";
import { CellProblem, quoted } from "./CellProblem";

const meansEmpty = /^([-–—]+|#?n\/a|null)$/i;
const meansUnlimited = /^(unlimited|unbegrenzt|illimité|ilimitado|безлимит|∞)$/i;
const invisible = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;
// The apostrophe that keeps a spreadsheet from running the cell as a formula.
const textMarker = /^'(?=[=+\-@'])/;
const mostVisits = 10_000;

export function cleanCell(cell: string = ""): string {
  const value = cell.normalize("NFC").replace(invisible, "").replaceAll("\u00A0", " ").trim();
  return meansEmpty.test(value) ? "" : value.replace(textMarker, "");
}

function readBy(schema: z.ZodType<string>, what: string, value: string): string {
  const { data, error } = schema.safeParse(value);
  if (error) throw new CellProblem(`The ${what} cannot be kept. ${error.issues[0]?.message}.`);
  return data;
}

export function readName(value: string, what: string = "name"): string {
  if (value === "") throw new CellProblem("This row has no name.");
  return readBy(name, what, value.replace(/\s+/g, " "));
}

export function readNote(value: string): string {
  return value && readBy(longText, "note", value);
}

function firstOfSeveral(value: string): string {
  return value.split(/:::|[;,\n]/, 1)[0]?.trim() ?? "";
}

export function readPhoneCell(value: string, country: string): string | null {
  if (value === "") return null;
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(value)) {
    throw new CellProblem(
      `A spreadsheet has rounded the phone to ${quoted(value)}. Enter it again, as text.`,
    );
  }
  const phone = readPhone(firstOfSeveral(value).replace(/^'|^="|"$|\.0$/g, ""), country);
  if (!phone)
    throw new CellProblem(
      `${quoted(value)} is not a phone number that can be read for certain. Enter one number, with + before a country code.`,
    );
  return phone;
}

export function readEmailCell(value: string): string | null {
  if (value === "") return null;
  const { data } = email.safeParse(firstOfSeveral(value).replace(/^mailto:|^.*<|>$/gi, ""));
  if (!data) throw new CellProblem(`${quoted(value)} is not an e-mail address.`);
  return data;
}

/** Null means unlimited. */
export function readVisits(value: string): number | null {
  if (meansUnlimited.test(value)) return null;
  if (value === "")
    throw new CellProblem('The pass does not say how many visits are left. Enter a number, or "Unlimited".');
  const visits = Number(/^\+?(\d+)([.,]00?)?$/.exec(value)?.[1]);
  if (!(visits <= mostVisits)) throw new CellProblem(`${quoted(value)} is not a number of visits.`);
  return visits;
}

const signsByCurrency = new Map<string, string[]>();

/** "CAD", "CA$" and "$". Another currency's sign is left in, and so refused. */
function signsOf(currency: string): string[] {
  if (!signsByCurrency.has(currency)) {
    const narrow = (0).toLocaleString("en", { style: "currency", currency, currencyDisplay: "narrowSymbol" });
    signsByCurrency.set(
      currency,
      [currency, moneyText(0, currency), narrow].map((text) => text.replace(/[\d.\s]/g, "").toUpperCase()),
    );
  }
  return signsByCurrency.get(currency) ?? [];
}

export function readDebt(value: string, currency: string): number {
  if (value === "") return 0;
  const figure = signsOf(currency)
    .reduce((text, sign) => text.replace(sign, ""), value.toUpperCase())
    .trim();
  if (/^[-−(]|-$/.test(figure))
    throw new CellProblem(`${quoted(value)} is negative. Only what is owed to the studio can be imported.`);
  const debt = figure.length < 30 ? readAmount(figure.replace(/^\+/, ""), currency) : null;
  if (debt === null || debt > limits.amount) {
    throw new CellProblem(
      `${quoted(value)} is not a clear amount in ${currency}. Write it without a thousands separator.`,
    );
  }
  return debt;
}
