import { setImmediate as letOthersRun } from "node:timers/promises";
import type { ImportTotals, ListedPass, ListedPerson, RowProblem } from "@studiolo/contract/imports/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { debtOf } from "../money/balances";
import { quoted } from "./CellProblem";
import { passFingerprint, withoutVisits } from "./GatheredPeople";
import { byRow, type ListReading } from "./readList";
import { nameKey, PeopleIndex, type Contact } from "./samePerson";

/** A person with only what importing would add. `cardId` is set where they already have a card. */
export type PlannedPerson = ListedPerson & { cardId?: string };

interface ImportPlan {
  people: PlannedPerson[];
  problems: RowProblem[];
  totals: ImportTotals;
}

interface Holdings {
  id: string;
  passes: (ListedPass & { importedAs: string | null })[];
  openingBalances: number[];
  debt: number;
  hasAccounts: boolean;
}

/** Says why something that may be new was left out. */
type Doubt = string;

const peopleBetweenPauses = 1000;

type Card = Contact & { id: string };

const namesInStudio = preparedSql<{ names: string[] }>(sql`
  select to_json(array(select distinct name from clients where studio_id = ${arg("studioId")})) as names`);

// `is true` has the names hashed. As a join, they could be walked again for each card.
const cardsNamed = preparedSql<Card>(sql`
  select id, name, phone, email from clients
  where studio_id = ${arg("studioId")} and (name in (select unnest(${arg("names")}::text[]))) is true
  order by seq`);

const holdingsOfCards = preparedSql<Holdings>(sql`
  select card.id, ${debtOf(sql`card.id`)} as debt,
    array(select price from opening_balances where client_id = card.id) as "openingBalances",
    exists (select from payments where client_id = card.id) as "hasAccounts",
    array(
      select json_build_object('name', name, 'visitsLeft', visits_left, 'expiresAt', expires_at, 'importedAs', fingerprint)
      from passes left join imported_items on item_id = passes.id
      where client_id = card.id
    ) as passes
  from unnest(${arg("cardIds")}::uuid[]) as card (id)`);

async function forEachWithPauses<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % peopleBetweenPauses === 0) await letOthersRun();
    visit(item);
  }
}

async function namesakesOf({ db, studio }: StudioContext, people: Contact[]): Promise<Card[]> {
  const listed = new Set<string>();
  await forEachWithPauses(people, ({ name }) => listed.add(nameKey(name)));
  const { names } = only(await namesInStudio(db, { studioId: studio.id }));
  const shared: string[] = [];
  await forEachWithPauses(names, (name) => {
    if (listed.has(nameKey(name))) shared.push(name);
  });
  return cardsNamed(db, { studioId: studio.id, names: shared });
}

/** Each card stands for one person at most, and identical details get the first pick. */
async function matchCards(
  context: StudioContext,
  listed: ListedPerson[],
): Promise<Omit<ImportPlan, "totals">> {
  const planned: PlannedPerson[] = listed.map((person) => ({ ...person }));
  const cards = new PeopleIndex<Card>();
  function claim(person: PlannedPerson, card: Card | undefined): void {
    if (!card) return;
    person.cardId = card.id;
    cards.remove(card);
  }
  await forEachWithPauses(await namesakesOf(context, planned), (card) => cards.add(card));
  await forEachWithPauses(planned, (person) => claim(person, cards.findIdentical(person)));

  const people: PlannedPerson[] = [];
  const problems: RowProblem[] = [];
  await forEachWithPauses(planned, (person) => {
    // An identical card that no row has claimed fits as well as the one that this row took.
    const [card, rival] = person.cardId ? [undefined, cards.findIdentical(person)] : cards.find(person);
    if (rival) {
      const message = `Several cards here could be ${person.name}. Give this row a phone or e-mail that only one of them has.`;
      problems.push({ row: person.row, message });
      return;
    }
    claim(person, card);
    people.push(person);
  });
  return { people, problems };
}

/**
 * A pass is already there if one looks like it now, or did when it was imported.
 * One that differs only in its visits is doubtful, as it could be the same pass, used since.
 */
function leaveOutHeldPasses(person: PlannedPerson, held: Holdings): Doubt[] {
  const unmatched = new Set(held.passes);
  function takeTwin(pass: ListedPass, keyOf: (fingerprint: string) => string): boolean {
    const key = keyOf(passFingerprint(pass));
    const twin = [...unmatched].find((other) =>
      [other.importedAs ?? "", passFingerprint(other)].map(keyOf).includes(key),
    );
    return twin !== undefined && unmatched.delete(twin);
  }
  const differing = person.passes.filter((pass) => !takeTwin(pass, (fingerprint) => fingerprint));
  const doubtful = differing.filter((pass) => takeTwin(pass, withoutVisits));
  person.passes = differing.filter((pass) => !doubtful.includes(pass));
  return doubtful.map(
    ({ name }) =>
      `${person.name} already has ${quoted(name)} with other visits left, so this pass is left out.`,
  );
}

/** Once a card has accounts here, a listed debt could be the same money a second time. */
function leaveOutHeldDebt(person: PlannedPerson, held: Holdings): Doubt[] {
  if (!held.hasAccounts && held.debt === 0 && held.openingBalances.length === 0) return [];
  const isKnown = [0, held.debt, ...held.openingBalances].includes(person.debt);
  person.debt = 0;
  return isKnown ? [] : [`${person.name} already has payments or debt here, so this debt is left out.`];
}

function totalsOf(people: PlannedPerson[], problems: RowProblem[]): ImportTotals {
  const knownCards = people.filter(({ cardId }) => cardId).length;
  return {
    newCards: people.length - knownCards,
    knownCards,
    passes: people.flatMap(({ passes }) => passes).length,
    balances: people.filter(({ debt }) => debt > 0).length,
    debt: people.reduce((sum, { debt }) => sum + debt, 0),
    problems: problems.length,
  };
}

/** What importing the list would add. The preview and the commit both come from here. */
export async function planImport(context: StudioContext, reading: ListReading): Promise<ImportPlan> {
  const { people, problems: unmatched } = await matchCards(context, reading.people);
  const cardIds = people.flatMap(({ cardId, passes, debt }) =>
    cardId && (passes.length > 0 || debt > 0) ? [cardId] : [],
  );
  const rows = await holdingsOfCards(context.db, {
    cardIds,
    studioId: context.studio.id,
    scopeTrainerId: null,
  });
  const holdings = new Map(rows.map((row) => [row.id, row]));
  const problems = [...reading.problems, ...unmatched];

  for (const person of people) {
    const held = holdings.get(person.cardId ?? "");
    const message =
      held && [...leaveOutHeldPasses(person, held), ...leaveOutHeldDebt(person, held)].join(" ");
    if (message) problems.push({ row: person.row, message });
  }
  problems.sort(byRow);
  return { people, problems, totals: totalsOf(people, problems) };
}
