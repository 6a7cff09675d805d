import { randomUUID } from "node:crypto";
import type { ImportBatch } from "@studiolo/contract/imports/routes";
import { found, invalidField, Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { imports } from "../db/tables/imports";
import { addOpeningBalances } from "../money/openingBalances";
import { addImportedPasses } from "../passes/addImportedPasses";
import type { Actor } from "../platform/actor";
import { broadcast } from "../platform/realtime/broadcast";
import { isImport, type Upload } from "./findUpload";
import { passFingerprint } from "./GatheredPeople";
import { planImport, type PlannedPerson } from "./planImport";

const peoplePerStep = 2000;

/** Changes when someone edits or archives the card. */
export const cardFingerprint = sql`md5(row(name, phone, email, note, archived)::text)`;

// As with a card typed at the desk, an account that has proved the e-mail holds it at once.
const insertCards = preparedSql(sql`
  with made as (
    insert into clients (id, studio_id, name, search_key, phone, email, note, user_id, made_by_staff, created_at)
    select id, ${arg("studioId")}, name, "searchKey", phone, email, note,
      (select users.id from users where users.email = card.email), true, ${arg("now")}
    from json_to_recordset(${arg("cards")}) as card (id uuid, name text, "searchKey" text, phone text, email text, note text)
    returning id, studio_id, ${cardFingerprint} as fingerprint
  )
  insert into imported_items (item_id, studio_id, import_id, fingerprint)
  select id, studio_id, ${arg("importId")}, fingerprint from made`);

const recordItems = preparedSql(sql`
  insert into imported_items (item_id, studio_id, import_id, fingerprint)
  select id, ${arg("studioId")}, ${arg("importId")}, fingerprint
  from json_to_recordset(${arg("items")}) as item (id uuid, fingerprint text)`);

async function importPeople(tx: StudioTx, importId: string, planned: PlannedPerson[]): Promise<void> {
  const people = planned.map((person) => ({ ...person, id: person.cardId ?? randomUUID() }));
  const cards = people
    .filter(({ cardId }) => !cardId)
    .map(({ id, name, phone, email, note }) => ({
      id,
      name,
      phone,
      email,
      note,
      searchKey: searchKey(name),
    }));
  const passes = people.flatMap(({ id: clientId, passes: own }) =>
    own.map((pass) => ({ ...pass, clientId, id: randomUUID() })),
  );
  const balances = people
    .filter(({ debt }) => debt > 0)
    .map(({ id: clientId, debt }) => ({ clientId, amount: debt, id: randomUUID() }));
  const items = [
    ...passes.map((pass) => ({ id: pass.id, fingerprint: passFingerprint(pass) })),
    ...balances.map(({ id, amount }) => ({ id, fingerprint: String(amount) })),
  ];

  const batch = { studioId: tx.studio.id, importId, now: tx.now };
  await insertCards(tx.db, { ...batch, cards: JSON.stringify(cards) });
  await addImportedPasses(tx, passes);
  await addOpeningBalances(tx, balances);
  await recordItems(tx.db, { ...batch, items: JSON.stringify(items) });
}

/** Sent beside the transaction, whose own events wait for its commit. The import never waits for it. */
function reportProgress({ runtime, studio }: StudioTx, { userId }: Actor, share: number): void {
  const event = { type: "import.progress", studioId: studio.id, share } as const;
  broadcast(runtime.db, [{ event, audience: { userIds: [userId] } }]).catch(() => undefined);
}

/** Adds cards, passes and opening balances. It makes no payment, sends no message and edits no card. */
export async function commitImport(
  tx: StudioTx,
  actor: Actor,
  { id, fileName, reading }: Upload,
): Promise<ImportBatch> {
  const [stored] = await tx.db.select({ totals: imports.totals }).from(imports).where(isImport(tx, id));
  if (found(stored, "upload").totals) throw new Refusal("import_already_done");
  if (reading.currency !== tx.studio.currency)
    throw invalidField("file", "The studio's currency has changed. Choose the file again");

  const { people, totals } = await planImport(tx, reading);
  for (let first = 0; first < people.length; first += peoplePerStep) {
    reportProgress(tx, actor, first / people.length);
    await importPeople(tx, id, people.slice(first, first + peoplePerStep));
  }
  // An import dates from its commit, so what changed while the preview was open does not stop an undo.
  await tx.db.update(imports).set({ totals, createdAt: tx.now }).where(isImport(tx, id));
  return { id, fileName, at: tx.now, totals };
}
