import type { CsvOptions } from "@studiolo/contract/exports/routes";
import { sql } from "drizzle-orm";
import { pagesOf } from "../db/snapshot";
import type { StudioContext } from "../db/studioContext";
import { csvDownload } from "../platform/csv";
import type { Download } from "../platform/http/handlers";
import { describeStudio } from "../studios/describeStudio";
import { bookingsSheet } from "./bookingsSheet";
import { clientsSheet } from "./clientsSheet";
import { passesSheet } from "./passesSheet";
import { paymentsSheet } from "./paymentsSheet";
import { payrollSheet } from "./payrollSheet";

/** The studio's own records. Secrets, other people's notices and figures that can be counted again stay behind. */
export const exportedTables = [
  "staff",
  "services",
  "working_hours",
  "time_off",
  "series",
  "sessions",
  "closures",
  "calls",
  "change_requests",
  "clients",
  "bookings",
  "waitlist_entries",
  "pass_types",
  "passes",
  "pass_freezes",
  "pass_ledger",
  "closure_lines",
  "orders",
  "opening_balances",
  "payments",
  "payment_shares",
  "pay_rates",
  "pay_entries",
  "payouts",
  "conversations",
  "messages",
  "reviews",
  "websites",
  "photos",
  "change_log",
];

async function* recordLines({ db, studio }: StudioContext, table: string): AsyncIterable<string> {
  const query = sql`
    select (to_jsonb(record) - 'studio_id' - 'user_id' - 'sender_id' - 'search_key')::text as line
    from ${sql.identifier(table)} as record where studio_id = ${studio.id}`;
  for await (const rows of pagesOf<{ line: string }>(db, query, {}))
    yield rows.map(({ line }) => `${line}\n`).join("");
}

async function* photoFiles({ db, studio }: StudioContext): AsyncIterable<Download> {
  const largestCopies = sql`
    select id, jpeg from photos,
      lateral (select jpeg from photo_copies where photo_id = photos.id order by length(jpeg) desc limit 1) as largest
    where studio_id = ${studio.id}`;
  for await (const photos of pagesOf<{ id: string; jpeg: Buffer }>(db, largestCopies, {}, 5)) {
    yield* photos.map(({ id, jpeg }) => ({ fileName: `photos/${id}.jpg`, body: [jpeg] }));
  }
}

export async function* studioFiles(context: StudioContext, options: CsvOptions): AsyncIterable<Download> {
  for (const sheetOf of [clientsSheet, passesSheet, bookingsSheet, paymentsSheet, payrollSheet]) {
    yield csvDownload(sheetOf(context), options);
  }
  yield {
    fileName: "records/studio.json",
    body: [JSON.stringify(describeStudio(context.runtime.settings, context.studio))],
  };
  for (const table of exportedTables)
    yield { fileName: `records/${table}.jsonl`, body: recordLines(context, table) };
  yield* photoFiles(context);
}
