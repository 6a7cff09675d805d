import { expect, test } from "../support/browserTest";
import { attend, bookNewCard } from "../support/frontDesk";
import { button, choose, field, see, sheet, shown, tap } from "../support/screen";

test("a payment is undone, and a pass sold in its place pays for the visit just made @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const { manager } = studio;
  await manager.createPassType({ name: "Eight", visits: 8, validDays: 30, price: 4800 });
  const { id: clientId } = await manager.createClient({ name: "Dora Neu" });
  const { sessionId } = await attend(studio, clientId, { date: "2027-03-01", time: "08:00" });
  const page = await open(manager, `/app/sessions/${sessionId}`);

  await tap(page, "Take €8.00 from Dora Neu");
  await choose(page, "Cash");
  await tap(sheet(page), "Take €8.00");
  await tap(page, "Undo");
  await see(page, "Voided the €8.00 from Dora Neu");

  await tap(page, /^Dora Neu/);
  await tap(page, "Sell a pass");
  await choose(page, "Card");
  await tap(page, "Sell and take €48.00");
  await tap(sheet(page), /^Eight, 8 visits left/);
  await tap(page, /^Dora Neu, Eight · 7 left/);
  await tap(page, "Open card");
  await see(page, "Nothing owed");
  await expect(button(page, "Yoga, Mon 1 Mar, 08:00, Attended, Eight")).toBeVisible();
  expect((await manager.getRevenue()).day).toBe(4800);
});

test("Today leads from a class without its trainer to the call and the refund @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const session = await studio.addSession({ date: "2027-03-01" });
  const { id: bookingId, clientId } = await bookNewCard(studio, session.id, "Otto Berg");
  await manager.takePayment({ clientId, bookingId, amount: 800, method: "card" });
  const page = await open(manager);

  await tap(page, /^Someone is ill/);
  await tap(page, /^Who is away/);
  await choose(page, "Mara Lindqvist");
  await tap(page, "See what changes");
  await see(page, "1 class not decided");
  await expect(shown(page, "Nobody is booked")).toHaveCount(0);
  await tap(page, "Save time off");

  await tap(page, "1 class needs cover");
  await see(page, "Arrange cover");
  await expect(shown(page, "Who is away")).toHaveCount(0);
  await tap(page, /^Yoga, Mon 1 Mar/);
  await tap(page, "Nobody, cancel it");
  await tap(page, "See what changes");
  await tap(page, "Confirm and tell everyone");
  await tap(page, "Mark as told: Otto Berg");
  await tap(page, "Back");

  await tap(page, "Refund €8.00 to Otto Berg");
  await see(sheet(page), "Otto Berg");
  await tap(sheet(page), "Refund €8.00");
  await see(page, "Refunded €8.00");
  expect((await manager.getRevenue()).day).toBe(0);
});

test("a new salon is asked for its hours, books a caller from Today, then books and moves her next visit @extra", async ({
  server,
  open,
}) => {
  const { manager } = await server.openStudio({ field: "beauty" });
  await manager.createService({
    name: "Colour",
    kind: "appointment",
    durationMin: 90,
    capacity: 1,
    price: 8000,
  });
  const { id: clientId } = await manager.createClient({ name: "Greta Lang" });
  const page = await open(manager);
  await expect(button(page, "Set your working hours")).toBeVisible();
  // It has a group service too, which needs a timetable.
  await expect(button(page, "Schedule an appointment")).toBeVisible();

  await tap(page, "Book a client");
  await tap(page, "Greta Lang");
  await tap(page, /^Service/);
  await choose(page, "Colour");
  await choose(page, "11:00");
  await tap(page, "Book Mon 1 Mar, 11:00");
  await tap(page, "Book the next visit");
  await tap(page, "Book Mon 8 Mar, 11:00");
  await see(page, "Mon 8 Mar, 11:00–12:30");
  expect((await manager.getClient({ clientId })).bookings).toMatchObject([
    { serviceName: "Colour" },
    { serviceName: "Colour" },
  ]);

  await tap(page, /^Greta Lang/);
  await tap(page, "Move to another time");
  await choose(page, "15:00");
  await tap(page, "Move to Mon 8 Mar, 15:00");
  await see(page, "Mon 8 Mar, 15:00–16:30");
});

test("in the evening, a new class starts from tomorrow @extra", async ({ server, open }) => {
  await server.setNow("2027-03-01 20:00");
  const page = await open((await server.openStudio()).manager, "/app/schedule/new");
  await expect(field(page, "Date")).toHaveValue("2027-03-02");
});

test("the Undo of one payment stays clear of the next one's sheet @extra", async ({ server, open }) => {
  const studio = await server.openStudio();
  const session = await studio.addSession();
  for (const name of ["Ben Roth", "Dora Neu"]) await bookNewCard(studio, session.id, name);
  const page = await open(studio.manager, `/app/sessions/${session.id}`);
  await tap(page, "Take €8.00 from Ben Roth");
  await choose(page, "Cash");
  await tap(sheet(page), "Take €8.00");
  await tap(page, "Take €8.00 from Dora Neu");

  const method = await page.getByRole("radio", { name: "Transfer" }).boundingBox();
  const toastEnds = await page
    .getByTestId("toast")
    .evaluateAll((toasts) => toasts.map((toast) => toast.getBoundingClientRect().bottom));
  expect(Math.max(0, ...toastEnds)).toBeLessThan(method.y);
});
