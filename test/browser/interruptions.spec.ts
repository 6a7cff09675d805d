import { expect, test } from "../support/browserTest";
import { agree, button, field, see, sheet, tap } from "../support/screen";

test("an edit keeps what a colleague has saved meanwhile @extra", async ({ server, open }) => {
  const { manager } = await server.openStudio();
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const page = await open(manager, `/app/clients/${clientId}`);
  await tap(page, "Edit card");
  await field(sheet(page), "Phone").fill("030 901820");
  await manager.updateClient({ clientId, note: "Knee injury" });
  await tap(sheet(page), "Save card");
  await see(page, "Card saved");
  expect(await manager.getClient({ clientId })).toMatchObject({ phone: "+4930901820", note: "Knee injury" });

  await page.goto("/app/studio");
  await page.getByRole("switch", { name: /^Confirm bookings/ }).click();
  await manager.updateStudio({ cancelHours: 48 });
  await expect(field(page, "Cancelling closes")).toHaveValue("48");
  await tap(page, "Save settings");
  await see(page, "Settings saved");
  expect(await manager.getStudio()).toMatchObject({ cancelHours: 48, autoConfirm: true });
});

test("an edit whose answer was lost can be set back @extra", async ({ server, open }) => {
  const { manager, addSession } = await server.openStudio();
  const { id: sessionId } = await addSession();
  const places = async () => (await manager.getSession({ sessionId })).capacity;
  const page = await open(manager, `/app/sessions/${sessionId}/edit`);
  await field(page, "Places").fill("12");
  await page.route(`**/studios/*/sessions/${sessionId}`, async (route) => {
    if (route.request().method() === "GET") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await tap(page, "Save changes");
  await expect(button(page, "Retry")).toBeVisible();
  expect(await places()).toBe(12);

  await page.unrouteAll({ behavior: "wait" });
  await field(page, "Places").fill("10");
  await tap(page, "Save changes");
  await see(page, "1 class changed");
  expect(await places()).toBe(10);
});

test("opening a notification closes a sheet, and asks first about its input @extra", async ({
  server,
  open,
}) => {
  const { manager, addSession, addClient } = await server.openStudio();
  const [{ id: sessionId }, clara] = [await addSession(), await addClient("Clara Brandt")];
  const page = await open(manager, `/app/clients/${clara.clientId}`);
  await tap(page, "Edit card");
  await field(sheet(page), "Phone").fill("030 901820");

  await clara.bookSession({ sessionId });
  await tap(page, "Open");
  await agree(page, "Discard");
  await see(page.getByTestId("register-row"), "Clara Brandt");
  await expect(sheet(page)).toHaveCount(0);
});

test("a notification from another studio asks before it discards a form @extra", async ({ server, open }) => {
  const { manager } = await server.openStudio();
  const other = await server.openStudio();
  const { id: clientId } = await other.manager.createClient({ name: manager.name, email: manager.email });
  const { id: sessionId } = await other.addSession();
  await other.manager.bookSession({ sessionId, clientId });
  await other.manager.updateSessions({ sessionId, time: "20:00" });
  const page = await open(manager, "/app/services/new", { viewport: { width: 1280, height: 800 } });
  await expect(button(page, /^Notifications, \d unread/)).toBeVisible();
  await field(page, "Name").fill("Pilates");

  await other.manager.updateSessions({ sessionId, status: "cancelled" });
  await tap(page, "Open");
  await agree(page, "Keep editing");
  await expect(field(page, "Name")).toHaveValue("Pilates");
});
