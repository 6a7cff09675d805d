import { isDeepStrictEqual } from "node:util";
import type { Topic } from "@studiolo/contract/events";
import { loadStudio } from "../../db/studioContext";
import { studioTransaction, type StudioTx } from "../../db/studioTransaction";
import { writeExpecting } from "../../db/writeExpecting";
import type { Site } from "./enterSite";

/** The studio transaction, started with the studio as the request has just read it. */
export function writeFromSite<Result>(
  { runtime, studio }: Site,
  topics: Topic[],
  work: (tx: StudioTx) => Promise<Result>,
): Promise<Result> {
  const studioId = studio.id;
  const known = { studio, seat: null };
  return writeExpecting({
    isUnchanged: async (db) => isDeepStrictEqual(await loadStudio(db, studioId), known),
    write: (confirm) =>
      studioTransaction(runtime, { studioId, topics, expected: { confirm, ...known } }, work),
    startOver: () => studioTransaction(runtime, { studioId, topics }, work),
  });
}
