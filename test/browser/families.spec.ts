import { upcomingOf } from "../support/bookingScene";
import { expect, test } from "../support/browserTest";
import { agree, button, expectAccessible, field, see, sheet, tap } from "../support/screen";

test("a parent says whose card it is, books two children, and sees their bookings and dues @extra", async ({
  server,
  open,
}) => {
  const school = await server.openStudio({ field: "education" });
  const parent = await server.signIn("Petra Lang", { studioId: school.id });
  await school.manager.createClient({ name: "Mia Lang", email: parent.email });
  await school.addSession({ capacity: 8 });

  const page = await open(parent, "/app/book");
  await tap(page, /^Yoga, 19:00/);
  await see(page, "Is this you?");
  await tap(page, "No, it's my child");
  await tap(page, "Book for Mia Lang");
  await tap(page, "Back");
  await tap(page, /^Yoga, 19:00.*7 places left/);
  await tap(page, "Add a child");
  await field(page, "Child's name").fill("Max");
  await tap(page, "Add child");
  await tap(page, "Book for Max");
  await see(page, "Your place is held");

  for (const { id } of await upcomingOf(parent))
    await school.manager.updateBooking({ bookingId: id, status: "attended" });
  await page.goto("/app/family");
  await tap(page, "Edit Max");
  await field(page, "Child's name").fill("Max Lang");
  await tap(page, "Save name");
  const max = page.getByTestId("family-member").filter({ hasText: "Max Lang" });
  await expect(button(max, /^Yoga, Wed 3 Mar.*€8.00 due$/)).toBeVisible();
  await see(page, /^€16\.00$/);
  await expectAccessible(page);
});

test("a manager adds a card to a family and takes it out again @extra", async ({ server, open }) => {
  const { manager, addClient } = await server.openStudio();
  const parent = await addClient("Petra Lang");
  await manager.createClient({ name: "Mia Lang" });
  const page = await open(manager, `/app/clients/${parent.clientId}`);
  await tap(page, "Add to the family");
  await sheet(page).getByRole("textbox").fill("Mia");
  await tap(sheet(page), /^Mia Lang/);
  await see(page, "Mia Lang is now in the family");
  expect((await parent.listFamily()).items).toHaveLength(2);

  await tap(page, "Take Mia Lang out of the family");
  await agree(page, "Take out");
  await see(page, "Add a child or sibling");
  expect((await parent.listFamily()).items).toHaveLength(1);
});

test("at a school, a parent with a card of their own is first offered the child, and no archived card @extra", async ({
  server,
  open,
}) => {
  const school = await server.openStudio({ field: "education" });
  const [parent] = await Promise.all([school.addClient("Jana Weber"), school.addSession()]);
  await parent.addChild({ name: "Mia Weber" });
  await school.manager.createClient({ name: "Jana Weber", email: parent.email });
  await school.manager.updateClient({ clientId: parent.clientId, archived: true });
  const page = await open(parent, "/app/book");
  await tap(page, /^Yoga, 19:00/);
  await expect(button(page, "Book for Mia Weber")).toBeVisible();
  await expect(sheet(page).getByRole("radio")).toHaveText([/Me/, /Mia Weber/]);
});

test("unlinking says that the account of the card's e-mail gets it @extra", async ({ server, open }) => {
  const { manager, addClient } = await server.openStudio();
  const [{ clientId }, { email }] = await Promise.all([addClient("Petra Lang"), server.signIn("Mia Lang")]);
  await manager.updateClient({ clientId, email });
  const page = await open(manager, `/app/clients/${clientId}`);
  await tap(page, "Unlink from the account");
  await see(page, "that account may get the card at once");
  await agree(page, "Unlink card");
  await see(page, `The account of ${email} now holds the card`);
});
