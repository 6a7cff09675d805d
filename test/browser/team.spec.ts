import { expect, test } from "../support/browserTest";
import { uniqueEmail } from "../support/driver";
import { payrollScene } from "../support/payrollScene";
import {
  agree,
  button,
  choose,
  expectAccessible,
  field,
  openFromMenu,
  see,
  sheet,
  shown,
  tap,
} from "../support/screen";

const desk = { viewport: { width: 1280, height: 800 } };

test("acceptance check 6: a trainer's menu has no Money or Team, and the schedule only their own sessions", async ({
  server,
  open,
}) => {
  const { manager, addStaff, addSession } = await server.openStudio({ name: "Riverside" });
  const trainer = await addStaff("Tomas Novak");
  const pilates = await manager.createService({ name: "Pilates", durationMin: 60, capacity: 8, price: 900 });
  await addSession({ trainerId: trainer.staffId });
  await addSession({ serviceId: pilates.id });

  const page = await open(trainer, "/app/menu");
  await expect(button(page, "My pay")).toBeVisible();
  await expect(button(page, /^(Money|Team|Payroll)/)).toHaveCount(0);
  await openFromMenu(page, "Schedule");
  await expect(button(page, /Yoga/)).toHaveCount(1);
  await expect(button(page, /Pilates/)).toHaveCount(0);
});

test("a manager invites a deputy, whose open app follows a demotion and a removal @extra", async ({
  server,
  open,
}) => {
  const { manager } = await server.openStudio();
  const email = uniqueEmail();
  const page = await open(manager, "/app/team");
  await tap(page, "Invite");
  await field(page, "Name").fill("Jonas Falk");
  await field(page, "E-mail").fill(email);
  await choose(page, "Manager");
  await tap(page, "Send invitation");
  await see(page, /^Invited$/);
  await expectAccessible(page);

  const deputy = await open(await server.signIn("Jonas Falk", { email }), "/app/payroll", desk);
  await see(deputy, "Mara Lindqvist");
  await tap(page, "Jonas Falk, Manager");
  await tap(page, "Edit");
  await choose(page, "Trainer");
  await tap(page, "Save changes");
  await expect(button(deputy, "My pay")).toBeVisible();
  await expect(deputy.getByText("Mara Lindqvist")).toHaveCount(0);

  await tap(page, "Remove from the team");
  await agree(page, "Remove from the team");
  await expect(button(page, "Invite again")).toBeVisible();
  await expect(deputy.getByText("Lotus Yoga")).toHaveCount(0);
});

test("a manager sets a rate and pays out, and the trainer's statement follows @extra", async ({
  server,
  open,
}) => {
  const { manager, trainer, teach } = await payrollScene(server);
  await teach("2027-03-01", { time: "07:00", durationMin: 90 });
  const own = await open(trainer, "/app/pay");
  const page = await open(manager, "/app/payroll");
  await tap(page, /^Tomas Novak/);
  await tap(page, "Set rate");
  await choose(page, "Hour");
  await field(sheet(page), "Rate").fill("10");
  await tap(page, "Save rate");
  await see(page, "1 h 30 min at €10.00 an hour");
  await tap(page, "Add a line");
  await field(page, "Hours").fill("2,5");
  await tap(page, "Add desk hours");
  await see(page, "4 h at €10.00 an hour");

  await tap(page, "Add payout");
  await field(page, "Amount").fill("40,01");
  await tap(page, "Record €40.01 as paid");
  await see(page, "cannot be more than the balance of €40.00");
  await field(page, "Amount").fill("25");
  await tap(page, "Record €25.00 as paid");
  await see(own.getByTestId("pay-balance"), "€15.00");
  await expect(button(own, /^(Set rate|Add|Undo|Remove)/)).toHaveCount(0);
  await expectAccessible(own);
});

test("edited hours shape the free times, and staff who lose one are offered the nearest @extra", async ({
  server,
  open,
}) => {
  const { manager, addClient } = await server.openStudio({ field: "beauty" });
  const [treatment] = (await manager.listServices()).items;
  const [rival] = await Promise.all([addClient("Ben Roth"), addClient("Clara Brandt")]);
  const page = await open(manager, "/app/hours");
  await tap(page, /^Monday/);
  await field(page, "From").fill("12:00");
  await tap(page, "Add a break");
  await tap(page, "Save hours");
  await see(page, "Break 13:00–14:00");

  await page.goto("/app/appointments/new");
  await page.getByRole("textbox").or(page.getByRole("searchbox")).fill("clara");
  await tap(page, /^Clara Brandt/);
  await tap(page, "Next free: Mon 1 Mar, 12:00");
  await rival.bookAppointment({ serviceId: treatment.id, date: "2027-03-01", time: "12:00" });
  await tap(page, "Book Mon 1 Mar, 12:00");
  await tap(page.getByTestId("nearest-times"), "Mon 1 Mar, 14:00");
  await tap(page, "Book Mon 1 Mar, 14:00");
  await see(page, "Booked for Mon 1 Mar, 14:00");

  await page.goto("/app/hours");
  await tap(page, "Add time off");
  await tap(page, "Save time off");
  await expect(page).toHaveURL(/cover/);
  await expect(shown(page, "Treatment")).toHaveCount(2);
});
