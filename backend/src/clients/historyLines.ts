import type { Booking, BookingStatus } from "@studiolo/contract/bookings/routes";
import type { Bill } from "@studiolo/contract/money/shapes";
import type { Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { isoText } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { bookingDue, bookingToRefund } from "../money/balances";
import { waitsForVisit } from "../passes/bills";
import type { Visit } from "../passes/cover";

/** A booking, with what its card needs of the session and the bill. */
export interface HistoryLine extends Visit, Omit<Booking, "id">, Omit<Bill, "cover"> {
  start: Instant;
  trainerId: string;
  seq: number;
  waitsForVisit: boolean;
}

/** An aggregate of bookings with their sessions, as lines of words, which cost both sides less than JSON. */
export const historyText = sql`string_agg(concat_ws(' ',
  ${bookings.id}, session_id, client_id, service_id, trainer_id, coalesce(pass_id::text, ''),
  ${bookings.status}, date, ${isoText(sessions.start)}, ${isoText(bookings.createdAt)}, ${waitsForVisit},
  seq, price, paid, ${bookingDue}, ${bookingToRefund}
), ';')`;

function readLine(line: string): HistoryLine {
  const words = line.split(" ").values();
  const next = (): string => words.next().value ?? "";
  return {
    bookingId: next(),
    sessionId: next(),
    clientId: next(),
    serviceId: next(),
    trainerId: next(),
    passId: next() || null,
    status: next() as BookingStatus,
    date: next(),
    start: next(),
    createdAt: next(),
    waitsForVisit: next() === "t",
    seq: Number(next()),
    price: Number(next()),
    paid: Number(next()),
    due: Number(next()),
    toRefund: Number(next()),
  };
}

function latestFirst(one: HistoryLine, other: HistoryLine): number {
  if (one.start === other.start) return other.seq - one.seq;
  return one.start > other.start ? -1 : 1;
}

/** Reads `historyText`, latest start first. */
export function readHistory(text: string): HistoryLine[] {
  return text ? text.split(";").map(readLine).sort(latestFirst) : [];
}
