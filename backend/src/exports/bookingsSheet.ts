import { timeOf } from "@studiolo/contract/time";
import { capitalised } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { Sheet } from "../platform/csv";
import { moneyCell, sheetPages } from "./sheetPages";

interface Row extends Record<"date" | "start" | "service" | "trainer" | "client" | "status", string> {
  pass: string | null;
  price: number;
  paid: number;
}

const query = sql`
  select sessions.date, sessions.start, services.name as service, staff.name as trainer, clients.name as client,
    bookings.status, passes.name as pass, bookings.price, bookings.paid
  from sessions
  join bookings on bookings.session_id = sessions.id
  join services on services.id = sessions.service_id
  join staff on staff.id = sessions.trainer_id
  join clients on clients.id = bookings.client_id
  left join passes on passes.id = bookings.pass_id
  where sessions.studio_id = ${arg("studioId")}
  order by sessions.date, sessions.start, bookings.seq`;

export function bookingsSheet(context: StudioContext): Sheet {
  const { words, studio } = context;
  return {
    name: "bookings",
    titles: ["Date", "Time", "Service", words.Trainer, words.Client, "Status", "Pass", "Price", "Paid"],
    pages: sheetPages<Row>(context, query, (row) => [
      row.date,
      timeOf(row.start, studio.timeZone),
      row.service,
      row.trainer,
      row.client,
      row.status === "noshow" ? "No-show" : capitalised(row.status),
      row.pass,
      moneyCell(context, row.price),
      moneyCell(context, row.paid),
    ]),
  };
}
