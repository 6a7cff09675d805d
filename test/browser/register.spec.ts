import { expect, test } from "../support/browserTest";
import { bookNewCard, sellPass } from "../support/frontDesk";
import { agree, button, choose, expectAccessible, field, see, sheet, shown, tap } from "../support/screen";

const thisMorning = { date: "2027-03-01", time: "09:15" };
const markedAttended = (page) => page.getByRole("radio", { name: /^Attended/, checked: true });

test("acceptance check 4: marking attended uses the pass's last visit", async ({ server, open }) => {
  const studio = await server.openStudio();
  const session = await studio.addSession(thisMorning);
  const { clientId } = await bookNewCard(studio, session.id, "Clara Brandt");
  await sellPass(studio, clientId, 1);
  const page = await open(studio.manager, `/app/sessions/${session.id}`);

  await choose(page, "No-show: Clara Brandt");
  await see(page, "1-visit pass · 0 left");
  await tap(page, "Undo");
  await see(page, "1-visit pass · 1 left");
  await choose(page, "Attended: Clara Brandt");
  await see(page, "1-visit pass · 0 left");

  await tap(page, /^Clara Brandt/);
  await tap(sheet(page), "Open card");
  await see(page, "0 visits left");
  await see(page, /^Used/);
  await expectAccessible(page);
});

test("from Today, a class of 12 is checked in with 2 taps and a payment is taken with 4", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const [morning, evening] = [
    await studio.addSession({ ...thisMorning, capacity: 12 }),
    await studio.addSession({ date: "2027-03-01" }),
  ];
  await Promise.all(
    [..."ABCDEFGHIJKL"].map(async (letter) =>
      sellPass(studio, (await bookNewCard(studio, morning.id, `${letter} Meyer`)).clientId),
    ),
  );
  await bookNewCard(studio, evening.id, "Ben Roth");
  const page = await open(studio.manager);

  await tap(page, /^Yoga, 09:15/);
  await tap(page, "Mark all 12 attended");
  await expect(markedAttended(page)).toHaveCount(12);
  await expect(shown(page, "8-visit pass · 7 left")).toHaveCount(12);

  await tap(page, "Back");
  await tap(page, /^Yoga, 19:00/);
  await tap(page, "Take €8.00 from Ben Roth");
  await choose(sheet(page), "Card");
  await tap(sheet(page), "Take €8.00");
  await see(page.getByTestId("register-row"), "Paid");
  expect((await studio.manager.getRevenue()).recent[0]).toMatchObject({ amount: 800, method: "card" });
});

test("a booking made elsewhere appears by itself, and a walk-in gets an added place", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const [{ id: sessionId }, clara] = await Promise.all([
    studio.addSession({ capacity: 1 }),
    studio.addClient("Clara Brandt"),
  ]);
  const page = await open(studio.manager, `/app/sessions/${sessionId}`);
  await see(page, "Nobody is booked yet");
  await clara.bookSession({ sessionId });
  await expect(button(page, "Confirm Clara Brandt")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Confirm Clara Brandt");

  await tap(page, "Book a client");
  await field(sheet(page), "Name or phone").fill("Walter Inn");
  await tap(sheet(page), "New client");
  await tap(sheet(page), "Add client");
  await tap(sheet(page), "Add a place and book");
  await see(page, "2 of 2");

  await tap(page, /^Walter Inn/);
  await tap(sheet(page), "Cancel booking");
  await agree(page, "Cancel booking");
  await see(page, "1 of 2");
  expect((await studio.manager.getSession({ sessionId })).bookings).toMatchObject([
    { name: "Clara Brandt", status: "confirmed" },
    { name: "Walter Inn", status: "cancelled" },
  ]);
});

test("a mark shows before the server has answered, and is taken back if saving fails", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const session = await studio.addSession(thisMorning);
  await bookNewCard(studio, session.id, "Ben Roth");
  const page = await open(studio.manager, `/app/sessions/${session.id}`);
  const held = [];
  await page.route("**/attendance", (route) => void held.push(route));

  await choose(page, "Attended: Ben Roth");
  await expect(markedAttended(page)).toHaveCount(1);
  await expect.poll(() => held.length).toBe(1);
  await held[0].fulfill({ status: 500 });
  await see(page, "Something went wrong");
  await expect(markedAttended(page)).toHaveCount(0);
});

test("no pass can be chosen ahead, and undoing a late arrival gives the visit back @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const { id: sessionId } = await studio.addSession({ date: "2027-03-01" });
  const clara = await bookNewCard(studio, sessionId, "Clara Brandt");
  const ben = await bookNewCard(studio, sessionId, "Ben Roth");
  await studio.manager.updateBooking({ bookingId: ben.id, status: "noshow" });
  for (const { clientId } of [clara, ben]) await sellPass(studio, clientId);
  const cardOf = ({ clientId }) => expect.poll(() => studio.manager.getClient({ clientId }));
  const page = await open(studio.manager, `/app/sessions/${sessionId}`);

  await choose(page, "Attended: Ben Roth");
  await see(page, "8-visit pass · 7 left");
  await tap(page, "Undo");
  await cardOf(ben).toMatchObject({ noShows: 1, passes: [{ visitsLeft: 8 }] });

  await tap(page, /^Clara Brandt/);
  await tap(sheet(page), "Choose the pass");
  await tap(sheet(page), /^No pass/);
  await see(page, "This visit will use no pass");
  await choose(page, "Attended: Clara Brandt");
  await cardOf(clara).toMatchObject({ debt: 800, passes: [{ visitsLeft: 8 }] });
});
