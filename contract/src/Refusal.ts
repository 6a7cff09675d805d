import type { RefusalRule } from "./refusalRule";
import { refusalTable } from "./refusalTable";
import { vocabulary, type Words } from "./vocabulary";

export type RefusalCode = keyof typeof refusalTable;
export type DetailsOf<Code extends RefusalCode> = Parameters<(typeof refusalTable)[Code]["message"]>[0];

export interface ErrorBody {
  code: RefusalCode | "broken";
  message: string;
  fields?: Record<string, string>;
  details?: unknown;
}

/** A rule saying no. Thrown inside a studio transaction, it also rolls the write back. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly code: Code;
  readonly details: unknown;
  private readonly rule: RefusalRule<unknown>;

  constructor(code: Code, ...[details]: DetailsOf<Code> extends void ? [] : [DetailsOf<Code>]) {
    super(code);
    this.code = code;
    this.details = details;
    this.rule = refusalTable[code] as RefusalRule<unknown>;
  }

  get status(): number {
    return this.rule.status;
  }

  toBody(words: Words = vocabulary.sport): ErrorBody {
    const { code, details, rule } = this;
    const message = rule.message(details, words);
    if (code === "invalid") return { code, message, ...(details as DetailsOf<"invalid">) };
    return { code, message, fields: rule.field ? { [rule.field]: message } : undefined, details };
  }
}

/** Refuses one input that passed its schema but is wrong for this studio. */
export function invalidField(field: string, problem: string): Refusal<"invalid"> {
  return new Refusal("invalid", { fields: { [field]: problem } });
}

/** The row, or a 404 that names what is missing. */
export function found<Row>(row: Row | undefined | null, what: string): Row {
  if (row === undefined || row === null) throw new Refusal("not_found", { what });
  return row;
}
