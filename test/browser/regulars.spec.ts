import { annaHoldsTheOnlyPlace, upcomingOf } from "../support/bookingScene";
import { expect, test } from "../support/browserTest";
import { sellPass } from "../support/frontDesk";
import { choose, see, sheet, tap } from "../support/screen";

test("a client enrols in the rest of a series around a full date, and leaves from a date", async ({
  server,
  open,
}) => {
  const weekly = { rule: "weekdays", weekdays: [3], until: "2027-03-31" };
  const { anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server, { repeat: weekly });
  const dates = (await anna.previewEnrolment({ sessionId })).items;
  await anna.moveBooking({ bookingId, sessionId: dates[1].sessionId });

  const page = await open(ben, "/app/book");
  await tap(page, /^Yoga, 19:00/);
  await tap(page, "Book the rest of the series");
  await see(page.getByRole("group", { name: "Full, so left out" }), "Wed 10 Mar");
  await tap(page, "Book 4 classes");
  await tap(page, /^Yoga, 19:00.*Booked$/);
  await tap(page, "Open booking");
  await tap(page, "Rest of the series");
  await tap(sheet(page), /^Leave from/);
  await choose(page, "Wed 24 Mar, 19:00");
  await tap(page, "Cancel 2 bookings");
  await see(page, "2 bookings cancelled");
  expect((await upcomingOf(ben)).map(({ session }) => session.date)).toEqual(["2027-03-03", "2027-03-17"]);
});

test("a client moves a paid booking of a studio that is not the active one @extra", async ({
  server,
  open,
}) => {
  const { studio, manager, anna, bookingId } = await annaHoldsTheOnlyPlace(server);
  await studio.addSession({ date: "2027-03-05", time: "08:00" });
  await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 800, method: "cash" });
  await anna.registerStudio({
    name: "Anna's School",
    field: "education",
    timeZone: "Asia/Tokyo",
    slug: anna.userId,
  });

  const page = await open(anna, `/app/bookings/${bookingId}`);
  await tap(page, "Move booking");
  await choose(sheet(page), "Friday 5 March");
  await tap(sheet(page), /^Yoga, 08:00/);
  await tap(page, "Move to Fri 5 Mar, 08:00");
  await see(page, "Friday 5 March");
  await see(page, "Paid");
  expect(await upcomingOf(anna)).toMatchObject([{ session: { date: "2027-03-05" } }]);
});

test("a client cannot come, and from Today staff keep the visit with one tap @extra", async ({
  server,
  open,
}) => {
  const { studio, manager, anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  await sellPass(studio, anna.clientId, 8);
  await ben.joinWaitlist({ sessionId });
  await server.setNow("2027-03-03 12:00");
  const [annas, today] = await Promise.all([open(anna, `/app/bookings/${bookingId}`), open(manager)]);
  await tap(annas, "Cancel booking");
  await tap(annas, "Tell the studio I can't come");
  await see(annas, "The studio knows that you can't come");

  await see(today, "Ben Brandt would take the place");
  await tap(today, "Keep the visit: Anna Adler");
  await see(annas, "Visit kept from 8-visit pass");
  await expect(today.getByTestId("cannot-come")).toHaveCount(0);
  expect(await upcomingOf(ben)).toMatchObject([{ status: "confirmed" }]);
});

test("from the register, staff enrol a client and move her booking to an appointment time @extra", async ({
  server,
  open,
}) => {
  const { manager, anna, sessionId } = await annaHoldsTheOnlyPlace(server, {
    repeat: { rule: "daily", until: "2027-03-05" },
  });
  await manager.createService({
    name: "Massage",
    kind: "appointment",
    durationMin: 60,
    capacity: 1,
    price: 5000,
  });
  const page = await open(manager, `/app/sessions/${sessionId}`);
  await tap(page, /^Anna Adler/);
  await tap(page, /^Rest of the series/);
  await tap(page, "Book 2 classes");
  await tap(page, /^Anna Adler/);
  await tap(page, "Move to another time");
  await tap(page, "Service, Yoga");
  await choose(page, "Massage");
  await choose(page, "10:00");
  await see(sheet(page), "€50.00");
  await tap(page, "Move to Wed 3 Mar, 10:00");
  await see(page, "Moved to Wed 3 Mar, 10:00");
  expect((await upcomingOf(anna)).map(({ session }) => session.serviceName)).toEqual([
    "Massage",
    "Yoga",
    "Yoga",
  ]);
});
