import type { CardBooking } from "@studiolo/contract/clients/card";
import type { Bill } from "@studiolo/contract/money/shapes";
import type { Pass } from "@studiolo/contract/passes/shapes";
import { found } from "@studiolo/contract/Refusal";
import { preparedByShape } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { forecastCover } from "../passes/bills";
import type { CoverPass } from "../passes/cover";
import { passOn } from "../passes/standing";
import { trainerScope, type StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { cardFileStatement, type StoredFile } from "./cardFileStatement";
import { readHistory, type HistoryLine } from "./historyLines";

interface CardFile extends Pick<StoredFile, "details" | "owes"> {
  /** Its own, and those that a relative shares. */
  passes: Pass[];
  /** Latest start first. A trainer gets only the bookings of their own sessions. */
  history: HistoryLine[];
  describe(line: HistoryLine): CardBooking;
}

const selectFile = preparedByShape<{ isTrainer: boolean }, { file: string }>(cardFileStatement);

function withId<Named extends { id: string }>(list: Named[], wantedId: string): Named {
  return only(list.filter(({ id }) => id === wantedId));
}

function coverPasses({ passes, familyIds }: StoredFile): CoverPass[] {
  return passes
    .map((pass) => ({ clientIds: pass.shared ? familyIds : [pass.clientId], ...pass }))
    .sort((one, other) => one.expiresAt.localeCompare(other.expiresAt) || one.seq - other.seq);
}

function billOf({ paid, due, toRefund, passId }: HistoryLine, { usedPasses }: StoredFile): Bill {
  if (!passId) return { paid, due, toRefund, cover: null };
  const { name, visitsLeft } = withId(usedPasses, passId);
  return { paid, due, toRefund, cover: { passId, name, visitsLeft, used: true } };
}

function describer(stored: StoredFile, familyHistory: HistoryLine[]): CardFile["describe"] {
  const waiting = familyHistory.filter((line) => line.waitsForVisit).reverse();
  const withCover = forecastCover({ waiting, passes: coverPasses(stored) });
  return (line) => {
    const { bookingId: id, sessionId, clientId, status, passId, price, createdAt, start } = line;
    const { name: serviceName, colour } = withId(stored.services, line.serviceId);
    const trainerName = withId(stored.trainers, line.trainerId).name;
    const bill = withCover(id, billOf(line, stored));
    return {
      id,
      sessionId,
      clientId,
      status,
      passId,
      price,
      createdAt,
      bill,
      start,
      serviceName,
      colour,
      trainerName,
    };
  };
}

/** All that a card's screens show but the lines of its debt, in one query. */
export async function readCardFile(
  context: StudioContext,
  actor: StaffActor,
  clientId: string,
): Promise<CardFile> {
  const { db, today, words } = context;
  const trainerId = trainerScope(actor);
  const select = selectFile({ isTrainer: trainerId !== null });
  const [row] = await select(db, { clientId, today, ...sessionScope(context, actor) });
  const stored = JSON.parse(found(row, words.client).file) as StoredFile;
  const familyHistory = readHistory(stored.history);
  const isInScope = (line: HistoryLine): boolean => trainerId === null || line.trainerId === trainerId;
  const usablePasses = stored.passes.filter((pass) => pass.shared || pass.clientId === clientId);
  return {
    details: stored.details,
    owes: stored.owes,
    passes: usablePasses.map(({ seq: _seq, ...pass }) => passOn(today, pass)),
    history: familyHistory.filter((line) => line.clientId === clientId && isInScope(line)),
    describe: describer(stored, familyHistory),
  };
}
