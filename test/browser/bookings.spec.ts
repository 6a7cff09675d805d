import { annaHoldsTheOnlyPlace, upcomingOf } from "../support/bookingScene";
import { expect, test } from "../support/browserTest";
import { agree, button, choose, expectAccessible, see, sheet, tap } from "../support/screen";

test("acceptance check 2: a third client sees only Join waitlist in a session of two", async ({
  server,
  open,
}) => {
  const { studio, ben, sessionId } = await annaHoldsTheOnlyPlace(server, { capacity: 2 });
  await ben.bookSession({ sessionId });
  const page = await open(await studio.addClient("Carla Conti"), "/app/book");
  await tap(page, /^Yoga, 19:00.*Full$/);
  await expect(button(sheet(page), "Join waitlist")).toBeVisible();
  await expect(button(sheet(page), /^Book/)).toHaveCount(0);
  await expectAccessible(page);

  await choose(page, "6 h");
  await tap(page, "Join waitlist");
  await tap(page, /^Yoga.*First in line$/);
  await see(page, "If a place comes free before Wed 3 Mar, 13:00");
  await tap(page, "Leave waitlist");
  await expect(button(page, /^Yoga.*Full$/)).toBeVisible();
});

test("acceptance check 3: A cancels, and B on the waitlist is confirmed and gets a push", async ({
  server,
  open,
}) => {
  const { anna, ben, sessionId } = await annaHoldsTheOnlyPlace(server);
  await ben.savePushToken({ token: ben.userId });
  await ben.joinWaitlist({ sessionId });
  const [annas, bens] = await Promise.all([open(anna), open(ben)]);
  await see(bens, "First in line");

  await tap(annas, /^Yoga, Wed 3 Mar/);
  await tap(annas, "Cancel booking");
  await agree(annas, "Cancel booking");
  await expect(button(annas, "Book again")).toBeVisible();
  await see(bens, "A place came free");
  await see(bens.getByTestId("upcoming-bookings"), "Confirmed");
  await expect(bens.getByTestId("my-waitlist")).toHaveCount(0);
  await expect.poll(() => server.pushesTo(ben)).toMatchObject([{ title: "A place came free" }]);
});

test("acceptance check 8: cancelling 2 hours ahead with cancelHours 12 is refused", async ({
  server,
  open,
}) => {
  const { anna, bookingId } = await annaHoldsTheOnlyPlace(server);
  await server.setNow("2027-03-03 17:00");
  const page = await open(anna, `/app/bookings/${bookingId}`);
  await tap(page, "Cancel booking");
  await see(page, "It is too late to cancel: cancelling closes 12 hours before the start.");
  await expect(button(page, "Tell the studio I can't come")).toBeVisible();
  await expectAccessible(page);
  expect(await upcomingOf(anna)).toMatchObject([{ status: "pending" }]);
});

test("a client books a class in one studio and, after losing a race, an appointment in another @extra", async ({
  server,
  open,
}) => {
  const { ben } = await annaHoldsTheOnlyPlace(server, { capacity: 5 });
  const salon = await server.openStudio({ name: "Salon Aster", field: "beauty" });
  await salon.manager.createClient({ name: ben.name, email: ben.email });
  const cut = await salon.manager.createService({
    name: "Haircut",
    kind: "appointment",
    durationMin: 60,
    capacity: 1,
    price: 4000,
  });
  const page = await open(ben, "/app/book");
  await tap(page, /^Yoga, 19:00.*4 places left$/);
  await see(sheet(page), "You can cancel for free before Wed 3 Mar, 07:00.");
  await tap(page, "Book my place");
  await see(page, "Your place is held");
  await tap(page, "Back");

  await choose(page, "Salon Aster");
  await choose(page, /^Haircut/);
  await choose(page, "Thursday 4 March");
  await choose(page, "11:00");
  const rival = await salon.addClient("Rita Rival");
  await rival.bookAppointment({ serviceId: cut.id, date: "2027-03-04", time: "11:00" });
  await tap(page, "Book Thu 4 Mar, 11:00");
  await tap(page.getByTestId("nearest-times"), /12:00$/);
  await tap(page, "Book Thu 4 Mar, 12:00");
  await tap(page, "Back");

  await page.goto("/app/home");
  await expect(button(page, /^Yoga, Wed 3 Mar, 19:00, Lotus Yoga.*Pay €8.00 at the studio$/)).toBeVisible();
  await expect(button(page, /^Haircut, Thu 4 Mar, 12:00, Salon Aster/)).toBeVisible();
});

test("the deadline shown before booking follows the studio's settings, in a found studio too @extra", async ({
  server,
  open,
}) => {
  const { manager, addSession, addClient } = await server.openStudio();
  await manager.updateStudio({ name: "Heron Loft" });
  await addSession({ date: "2027-03-03", time: "19:00" });
  const member = await open(await addClient("Clara Brandt"), "/app/book");
  const visitor = await open(await server.signIn("Ida Weber"));
  await tap(visitor, "Find studio");
  await visitor.getByRole("searchbox").or(visitor.getByRole("textbox")).fill("Heron Loft");
  await tap(visitor, /^Heron Loft/);
  await expect(button(visitor, /^Yoga, 19:00/)).toBeVisible();

  await manager.updateStudio({ cancelHours: 24 });
  for (const page of [member, visitor]) {
    await tap(page, /^Yoga, 19:00/);
    await see(sheet(page), "Tue 2 Mar, 19:00");
  }
});
