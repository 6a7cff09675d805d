import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** An answer as PostgreSQL spelled it. A route sends it on without parsing it. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  /** The parsed value. Under this name, it also nests in other JSON. */
  toJSON(): Value {
    return JSON.parse(this.text) as Value;
  }
}

type Piece = SQLWrapper | string;

/** `quoted` is for values that never need escaping, such as ids, days and statuses. Only `any` and `json` take a null. */
const spellings = {
  number: (value: SQLWrapper): Piece[] => [value],
  boolean: (value: SQLWrapper): Piece[] => [sql`(${value})::text`],
  quoted: (value: SQLWrapper): Piece[] => ['"', value, '"'],
  json: (value: SQLWrapper): Piece[] => [sql`coalesce(${value}, 'null')`],
  any: (value: SQLWrapper): Piece[] => [sql`coalesce(to_json(${value}), 'null')`],
};

function joinedText(pieces: Piece[]): Piece[] {
  return pieces.reduce<Piece[]>((joined, piece) => {
    const last = joined.at(-1);
    return typeof last === "string" && typeof piece === "string"
      ? joined.with(-1, last + piece)
      : [...joined, piece];
  }, []);
}

type SpellingOf<Name extends string> = Partial<Record<NoInfer<Name>, keyof typeof spellings>>;

/** A row as the text between a JSON object's braces. PostgreSQL's own functions take twice as long, looking up each value's type. */
export function membersText<Name extends string>(
  columns: Record<Name, SQLWrapper>,
  spellingOf: SpellingOf<Name>,
  [before, after]: [string, string] = ["", ""],
): SQL {
  const members = (Object.keys(columns) as Name[]).flatMap((name, index) => [
    `${index === 0 ? "" : ","}"${name}":`,
    ...spellings[spellingOf[name] ?? "any"](columns[name]),
  ]);
  const pieces = joinedText([before, ...members, after]).map((piece) =>
    typeof piece === "string" ? sql.raw(`'${piece}'`) : piece,
  );
  return sql`concat(${sql.join(pieces, sql`, `)})`;
}

export function objectText<Name extends string>(
  columns: Record<Name, SQLWrapper>,
  spellingOf: SpellingOf<Name>,
): SQL {
  return membersText(columns, spellingOf, ["{", "}"]);
}

/** An aggregate of JSON texts, as a JSON list. */
export function listText(item: SQLWrapper, order?: SQL): SQL {
  return sql`concat('[', string_agg(${item}, ',' ${order && sql`order by ${order}`}), ']')`;
}
