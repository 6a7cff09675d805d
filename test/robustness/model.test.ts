import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sessions as sessionRows } from "../../backend/src/db/tables/schedule";
import { testServer } from "../support/testServer";

const server = testServer();
const price = 800;

/** The rules of places, the waitlist and debt, as plainly as they can be said. Each step says if it is allowed. */
class SessionModel {
  capacity = 2;
  statuses = new Map();
  waiting = [];

  get free() {
    return this.capacity - this.statuses.size;
  }

  get counts() {
    const thatAre = (wanted) => [...this.statuses.values()].filter((status) => status === wanted).length;
    return {
      unmarkedCount: thatAre("confirmed"),
      attendedCount: thatAre("attended"),
      isAllMarked: this.statuses.size > 0 && thatAre("confirmed") === 0,
      cards: [...this.statuses.keys()].sort(),
    };
  }

  promote() {
    while (this.free > 0 && this.waiting.length > 0) this.statuses.set(this.waiting.shift(), "confirmed");
    return true;
  }

  book(card) {
    return this.free > 0 && !this.statuses.has(card) && this.statuses.set(card, "confirmed");
  }

  wait(card) {
    return (
      this.free === 0 && !this.statuses.has(card) && !this.waiting.includes(card) && this.waiting.push(card)
    );
  }

  cancel(card) {
    return this.statuses.delete(card) && this.promote();
  }

  mark(card, { status }) {
    return this.statuses.has(card) && this.statuses.set(card, status);
  }

  resize(_card, { capacity }) {
    if (capacity < this.statuses.size) return false;
    this.capacity = capacity;
    return this.promote();
  }
}

const step = fc.record({
  kind: fc.constantFrom("book", "book", "wait", "wait", "cancel", "mark", "resize"),
  session: fc.nat(1),
  card: fc.nat(4),
  status: fc.constantFrom("attended", "noshow", "confirmed"),
  capacity: fc.integer({ min: 1, max: 4 }),
});

async function perform(manager, { kind, status, capacity }, sessionId, clientId) {
  const { bookings } = await manager.getSession({ sessionId });
  const bookingId = bookings.find(
    (booking) => booking.clientId === clientId && booking.status !== "cancelled",
  )?.id;
  const [route, request] = {
    book: ["bookSession", { sessionId, clientId }],
    wait: ["joinWaitlist", { sessionId, clientId }],
    cancel: ["updateBooking", { bookingId, status: "cancelled" }],
    mark: ["updateBooking", { bookingId, status }],
    resize: ["updateSessions", { sessionId, scope: "one", capacity }],
  }[kind];
  return (await manager.send(route, request)).status;
}

async function keptCounts(sessionId) {
  const [stored] = await server.runtime.db.select().from(sessionRows).where(eq(sessionRows.id, sessionId));
  const { unmarkedCount, attendedCount, isAllMarked, bookedClientIds } = stored;
  return { unmarkedCount, attendedCount, isAllMarked, cards: bookedClientIds.sort() };
}

async function replay(steps) {
  const { manager, addSessions } = await server.openStudio();
  const sessions = await addSessions({ capacity: 2, repeat: { rule: "daily", until: "2027-03-04" } });
  const cards = await Promise.all([..."ABCDE"].map((name) => manager.createClient({ name })));
  const models = sessions.map(() => new SessionModel());

  for (const next of steps) {
    const [model, sessionId, clientId] = [
      models[next.session],
      sessions[next.session].id,
      cards[next.card].id,
    ];
    const expected = model[next.kind](clientId, next) ? [200, 201] : [404, 409];
    expect(expected).toContain(await perform(manager, next, sessionId, clientId));

    const { freePlaces, bookings, waitlist } = await manager.getSession({ sessionId });
    const active = bookings.filter(({ status }) => status !== "cancelled");
    expect(freePlaces).toBe(model.free);
    expect(new Map(active.map((booking) => [booking.clientId, booking.status]))).toEqual(model.statuses);
    expect(await keptCounts(sessionId)).toEqual(model.counts);
    expect(waitlist.map((entry) => entry.clientId)).toEqual(model.waiting);
    const visits = models.filter(({ statuses }) => statuses.get(clientId) === "attended");
    expect((await manager.getClient({ clientId })).debt).toBe(visits.length * price);
    const debtor = (await manager.listDebtors()).items.find(({ id }) => id === clientId);
    expect(debtor?.debt).toBe(visits.length * price || undefined);
  }
}

test("random operations through the API agree with a simple model", async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), replay), {
    seed: 7,
    numRuns: 6,
    endOnFailure: true,
  });
});
