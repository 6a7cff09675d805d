import { expect, test } from "../support/browserTest";
import { expectAccessible, field, see, tap } from "../support/screen";

test("acceptance check 7: a trainer's edit waits in Requests, and one tap makes it", async ({
  server,
  open,
}) => {
  const { manager, addSession, addStaff } = await server.openStudio();
  const trainer = await addStaff("Tomas Novak");
  const { id: sessionId, start } = await addSession({ trainerId: trainer.staffId, time: "18:00" });
  const desk = await open(manager, "/app/requests", { viewport: { width: 1280, height: 800 } });
  await see(desk, "No requests are waiting");

  const phone = await open(trainer, `/app/sessions/${sessionId}`);
  await tap(phone, "Edit class");
  await field(phone, "Start").fill("19:15");
  await tap(phone, "Ask for this change");
  await see(phone, "Request sent to the managers");
  expect((await manager.getSession({ sessionId })).start).toBe(start);

  await expect(desk.getByLabel("Start: from 18:00 to 19:15")).toBeVisible();
  await expect(desk.getByRole("button", { name: "Requests" }).getByTestId("waiting-count")).toHaveText("1");
  await expectAccessible(desk);
  await tap(desk, /^Approve/);
  await see(desk.getByTestId("request-card"), "Approved");
  await see(phone, "19:15");
  expect((await manager.getSession({ sessionId })).start).toBe("2027-03-03T18:15:00.000Z");
});

test("a trainer asks for time off, withdraws it, and reads why another request was rejected @extra", async ({
  server,
  open,
}) => {
  const { manager, addStaff } = await server.openStudio();
  const trainer = await addStaff("Tomas Novak");
  const { request } = await trainer.requestTimeOff({ from: "2027-04-05", to: "2027-04-09" });
  await manager.decideRequest({ requestId: request.id, status: "rejected", reply: "Ida is away then" });

  const page = await open(trainer, "/app/requests");
  await see(page, "Ida is away then");
  await tap(page, "Ask for time off");
  await field(page, "First day").fill("2027-04-12");
  await field(page, "Last day").fill("2027-04-16");
  await tap(page, "Send request");
  await tap(page, "Withdraw: Time off: 12 Apr – 16 Apr 2027");
  await see(page.getByTestId("request-card"), "Withdrawn");
});
