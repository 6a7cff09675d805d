import { expect, test } from "vitest";
import { attend, invitationSecret, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";
import { cardReferences } from "./moveCardRecords";

const server = testServer();
const namesIn = async (query) => (await server.runtime.pool.query(query)).rows.map(({ name }) => name).sort();

async function twoCards(keptDetails = {}, duplicateDetails = {}) {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt", ...keptDetails });
  const { id: duplicateId } = await manager.createClient({ name: "C. Brandt", ...duplicateDetails });
  return {
    studio,
    manager,
    clientId,
    duplicateId,
    merge: () => manager.mergeClients({ clientId, duplicateId }),
  };
}

test("every column that holds a card's id has the foreign key by which a merge finds it", async () => {
  const followed = (await cardReferences(server.runtime.db, {})).map(
    ({ table, column }) => `${table}.${column}`,
  );
  const holdingCards = await namesIn(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and column_name ~ '(client|card)_ids?$'`);
  expect(followed).toEqual(
    expect.arrayContaining(["bookings.client_id", "passes.client_id", "payments.client_id"]),
  );
  expect(holdingCards.filter((column) => !followed.includes(column))).toEqual([
    "card_debts.client_id",
    "change_log.client_id",
    "change_log.client_ids",
    "counted_card_debts.client_id",
    "sessions.booked_client_ids",
  ]);
});

test("the duplicate's trainer can open the kept card after a merge", async () => {
  const { studio, clientId, duplicateId, merge } = await twoCards();
  const trainer = await studio.addStaff("Tomas Novak");
  await attend(studio, duplicateId, { trainerId: trainer.staffId });
  await expect(trainer.getClient({ clientId })).rejects.toMatchObject({ status: 404 });
  await merge();
  expect(await trainer.getClient({ clientId })).toMatchObject({ name: "Clara Brandt", visits: 1 });
});

test("every unique key over a card's id is one that settleDoubles makes room in", async () => {
  const uniqueKeys = await namesIn(`
    select indexname as name from pg_indexes where schemaname = 'public' and indexdef ~ 'UNIQUE.*\\(.*(client|card)_id'`);
  // A debt is not moved: triggers add it up anew.
  expect(uniqueKeys).toEqual(["bookings_one_active", "card_debts_pkey", "waitlist_once"]);
});

test("history, passes, debt, contacts and the holder follow a merge", async () => {
  const clara = await server.signIn("Clara Brandt");
  const { studio, manager, clientId, duplicateId, merge } = await twoCards(
    { phone: "030 901820", note: "Bad knee" },
    { phone: "030 555123", email: clara.email, note: "Pays cash" },
  );
  await attend(studio, clientId, { date: "2027-02-22" });
  await attend(studio, duplicateId, { date: "2027-02-23" });
  await manager.takePayment({ clientId: duplicateId, amount: 300, method: "cash" });
  const pass = await sellPass(studio, duplicateId);
  await merge();

  expect(await manager.getClient({ clientId })).toMatchObject({
    name: "Clara Brandt",
    phone: "+4930901820",
    email: clara.email,
    note: "Bad knee\nPays cash\nOther phone: +4930555123",
    isLinked: true,
    debt: 1300,
    visits: 2,
    passes: [{ id: pass.id, clientId }],
  });
  expect((await clara.listMyPasses()).items).toMatchObject([{ id: pass.id }]);
  await expect(manager.getClient({ clientId: duplicateId })).rejects.toMatchObject({ status: 404 });
});

test("of a doubled booking the one that came further stays, takes over the payment, and frees a place", async () => {
  const { studio, manager, clientId, duplicateId, merge } = await twoCards();
  const { id: sessionId } = await studio.addSession({ capacity: 2 });
  const prepaid = await manager.bookSession({ sessionId, clientId });
  await manager.takePayment({ clientId, bookingId: prepaid.id, amount: 800, method: "card" });
  const attended = await manager.bookSession({ sessionId, clientId: duplicateId });
  await manager.updateBooking({ bookingId: attended.id, status: "attended" });
  await manager.joinWaitlist({
    sessionId,
    clientId: (await manager.createClient({ name: "Wanda Waiting" })).id,
  });
  await merge();

  expect((await manager.getSession({ sessionId })).bookings).toMatchObject([
    { id: prepaid.id, status: "cancelled", bill: { paid: 0, toRefund: 0 } },
    { id: attended.id, clientId, status: "attended", bill: { paid: 800, due: 0 } },
    { name: "Wanda Waiting", status: "confirmed" },
  ]);
});

test("the merged card waits once, at the earlier position, and not where it is booked", async () => {
  const { studio, manager, clientId, duplicateId, merge } = await twoCards();
  const [full, booked] = await studio.addSessions({
    capacity: 1,
    repeat: { rule: "daily", until: "2027-03-04" },
  });
  const { id: otherId } = await manager.createClient({ name: "Ben Roth" });
  await manager.bookSession({ sessionId: full.id });
  for (const id of [duplicateId, otherId, clientId])
    await manager.joinWaitlist({ sessionId: full.id, clientId: id });
  await manager.bookSession({ sessionId: booked.id, clientId: duplicateId });
  await manager.joinWaitlist({ sessionId: booked.id, clientId });
  await merge();

  expect((await manager.getSession({ sessionId: full.id })).waitlist).toMatchObject([
    { clientId },
    { clientId: otherId },
  ]);
  expect(await manager.getSession({ sessionId: booked.id })).toMatchObject({
    bookings: [{ clientId }],
    waitlist: [],
  });
});

test("an invitation to the duplicate opens the merged card", async () => {
  const { studio, duplicateId, merge } = await twoCards();
  const secret = await invitationSecret(studio, duplicateId);
  await merge();
  const clara = await server.signIn("Clara Brandt");
  expect(await clara.acceptInvitation({ secret })).toMatchObject({ clientName: "Clara Brandt" });
});

test("cards of two accounts are not merged, and neither is a card with itself", async () => {
  const studio = await server.openStudio();
  const [{ clientId }, ben] = await Promise.all([
    studio.addClient("Clara Brandt"),
    studio.addClient("Ben Roth"),
  ]);
  await expect(studio.manager.mergeClients({ clientId, duplicateId: ben.clientId })).rejects.toMatchObject({
    code: "cards_held_apart",
  });
  await expect(studio.manager.mergeClients({ clientId, duplicateId: clientId })).rejects.toMatchObject({
    status: 400,
  });
  expect((await studio.manager.searchClients({})).items).toHaveLength(2);
});

test("a walk-in who was a no-show on her other card ends with one visit off the pass, and no debt", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara" });
  const { clientId: duplicateId } = await studio.addClient("Clara Brandt");
  await sellPass(studio, duplicateId);
  const { sessionId } = await attend(studio, clientId);
  const missed = await manager.bookSession({ sessionId, clientId: duplicateId });
  await manager.updateBooking({ bookingId: missed.id, status: "noshow" });

  await manager.mergeClients({ clientId, duplicateId });
  expect(await manager.getClient({ clientId })).toMatchObject({ debt: 0, passes: [{ visitsLeft: 7 }] });
});

test("the kept card's log shows the booking that the merge cancelled", async () => {
  const { manager, addSession } = await server.openStudio();
  const { id: sessionId } = await addSession();
  const kept = await manager.bookSession({ sessionId, newClient: { name: "Nora Weiss" } });
  const doubled = await manager.bookSession({ sessionId, newClient: { name: "N. Weiss" } });
  await manager.mergeClients({ clientId: kept.clientId, duplicateId: doubled.clientId });

  expect((await manager.listChanges({ clientId: kept.clientId })).items).toContainEqual(
    expect.objectContaining({ aboutId: doubled.id, summary: "Cancelled: Yoga, Wed 3 Mar, 19:00" }),
  );
});

test("a walk-in's mark uses the pass that her unmarked booking waited for, and her other visits do not", async () => {
  const { studio, manager, clientId, duplicateId, merge } = await twoCards();
  await sellPass(studio, clientId);
  const other = await attend(studio, duplicateId, { time: "09:00" });
  const { sessionId } = await attend(studio, duplicateId);
  await manager.bookSession({ sessionId, clientId });
  await merge();
  expect(await manager.getClient({ clientId })).toMatchObject({
    debtLines: [{ id: other.id }],
    passes: [{ visitsLeft: 7 }],
  });
});
