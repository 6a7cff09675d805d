import { expect, test } from "../support/browserTest";
import { sellPass } from "../support/frontDesk";
import { button, expectAccessible, field, see, sheet, tap } from "../support/screen";

test("a card is added, found by name and phone, and merged with its duplicate @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const page = await open(studio.manager, "/app/clients");
  await see(page, "No clients yet");
  await tap(page, "Add client");
  await field(sheet(page), "Name").fill("Žofie Černá");
  await field(sheet(page), "Phone").fill("12");
  await tap(sheet(page), "Add client");
  await see(page, "Enter a whole phone number");
  await field(sheet(page), "Phone").fill("030 901820");
  await tap(sheet(page), "Add client");

  await sellPass(studio, (await studio.manager.createClient({ name: "Zofie C." })).id);
  await studio.manager.createClient({ name: "Ben Roth" });
  await tap(page, "Merge a duplicate");
  await tap(sheet(page), "Zofie C.");
  await tap(sheet(page), "Merge the two cards");
  await see(page, "8 visits left");

  await tap(page, "Back");
  await expect(button(page, "Ben Roth")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Name or phone").fill("1820");
  await expect(button(page, "Ben Roth")).toBeHidden();
  await expect(button(page, "Call Žofie Černá")).toBeVisible();
  await field(page, "Name or phone").fill("roth");
  await expect(button(page, "Ben Roth")).toBeVisible();
});

test("an invitation gives the card and its pass to whoever accepts it @extra", async ({ server, open }) => {
  const studio = await server.openStudio();
  const { id: clientId } = await studio.manager.createClient({ name: "Clara Brandt" });
  await sellPass(studio, clientId);
  const desk = await open(studio.manager, `/app/clients/${clientId}`);
  await tap(desk, /^Invite to the app/);

  const phone = await open(
    await server.signIn("Clara Brandt"),
    await desk.getByTestId("shared-link").innerText(),
  );
  await tap(phone, "Accept invitation");
  await see(phone, "8-visit pass");
  await see(desk, "Linked to an account");
});

test("a new studio takes its first online booking within 12 taps and fields of signing in", async ({
  server,
  open,
}) => {
  const owner = await server.signIn("Mara Lindqvist");
  const page = await open(owner);
  await tap(page, "Register studio");
  await field(page, "Studio name").fill("First Steps");
  await see(page, /first-steps.* is free/);
  await tap(page, "Register studio");
  await tap(page, "Set up the studio");
  await tap(page, "Schedule a class");
  await tap(page, /^Create .*class/);
  await expect(page).toHaveURL(/schedule/);
  await tap(page.getByRole("navigation"), "Today");
  await expect(button(page, "Schedule a class, done")).toBeVisible();

  const [{ studio }] = (await owner.getMe()).memberships;
  const visitor = await server.signIn("Clara Brandt", { studioId: studio.id });
  const [session] = (await visitor.listSessions({ from: "2027-03-01", to: "2027-03-07" })).items;
  await visitor.bookSession({ sessionId: session.id });
  await expect(button(page, "Get your first booking, done")).toBeVisible();
  await tap(page, "Confirm Clara Brandt");
  await expect(button(page, "To confirm, 0")).toBeVisible();
});
