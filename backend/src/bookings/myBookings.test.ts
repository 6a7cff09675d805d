import { coverText } from "@studiolo/contract/bookings/wording";
import { expect, test } from "vitest";
import { annaHoldsTheOnlyPlace, upcomingOf } from "../../../test/support/bookingScene";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";
import { issueToken } from "../auth/issueToken";

const server = testServer();

async function datesByPage(person, when, after = undefined) {
  const { items, next } = await person.listMyBookings({ when, limit: 2, after });
  const page = items.map(({ session }) => session.date.slice(5));
  return next ? [page, ...(await datesByPage(person, when, next))] : [page];
}

test("bookings of all studios are paged: upcoming until they end, then past with the cancelled", async () => {
  const { anna, studio } = await annaHoldsTheOnlyPlace(server);
  const other = await server.openStudio({ name: "Nord Pilates" });
  const annaThere = anna.with({ studioId: other.id });
  const first = await other.addSession({
    date: "2027-03-04",
    repeat: { rule: "daily", until: "2027-03-09" },
  });
  const { items } = await annaThere.enrol({ sessionId: first.id });

  await server.setNow("2027-03-05 19:59");
  await annaThere.updateBooking({ bookingId: items.at(-1).id, status: "cancelled" });
  expect(await datesByPage(anna, "upcoming")).toEqual([
    ["03-05", "03-06"],
    ["03-07", "03-08"],
  ]);
  expect(await datesByPage(anna, "past")).toEqual([["03-04", "03-03"], ["03-09"]]);

  const token = await issueToken(server.runtime, anna.userId, { kind: "bot", studioId: studio.id });
  const byBot = anna.with({ token });
  expect(await datesByPage(byBot, "past")).toEqual([["03-03"]]);
  await expect(byBot.getMyBooking({ bookingId: items[0].id })).rejects.toMatchObject({ status: 404 });
});

test("with 2 visits and bookings on 2, 4 and 9 March, 9 March shows its price until 4 March is cancelled", async () => {
  const studio = await server.openStudio();
  const anna = await studio.addClient("Anna Adler");
  await sellPass(studio, anna.clientId, 2);
  for (const date of ["2027-03-09", "2027-03-04", "2027-03-02"]) {
    await anna.bookSession({ sessionId: (await studio.addSession({ date })).id });
  }
  const before = await upcomingOf(anna);
  expect(before.map(coverText)).toEqual([
    "Covered by 2-visit pass",
    "Covered by 2-visit pass",
    "Pay €8.00 at the studio",
  ]);

  await anna.updateBooking({ bookingId: before[1].id, status: "cancelled" });
  expect(coverText(await anna.getMyBooking({ bookingId: before[2].id }))).toBe("Covered by 2-visit pass");
});

test("a booking paid in advance shows as paid, and once cancelled as to be refunded", async () => {
  const { manager, anna, bookingId } = await annaHoldsTheOnlyPlace(server);
  await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 800, method: "card" });
  expect(coverText(await anna.getMyBooking({ bookingId }))).toBe("Paid");
  await anna.updateBooking({ bookingId, status: "cancelled" });
  expect(coverText(await anna.getMyBooking({ bookingId }))).toBe("€8.00 to be refunded");
});
