import { expect, test } from "vitest";
import { signInByMailbox } from "../../../dev/signInByMailbox";
import { uniqueEmail } from "../../../test/support/driver";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("an invited person can be timetabled at once, gets a mail, and joins by signing in", async () => {
  const { id: studioId, manager, addSession } = await server.openStudio({ field: "education" });
  const email = uniqueEmail();
  const invitation = { name: "Ida Berg", email: email.toUpperCase(), role: "trainer" };
  const { id: staffId } = await manager.inviteStaff(invitation);
  await expect(manager.inviteStaff(invitation)).rejects.toMatchObject({ code: "already_staff" });
  await addSession({ trainerId: staffId });
  expect((await manager.listTeam()).items[1]).toMatchObject({ email, hasJoined: false, upcomingSessions: 1 });
  await expect
    .poll(() => server.mailTo(email))
    .toMatchObject([{ text: expect.stringContaining("as a teacher") }]);

  expect((await signInByMailbox(server.url, email)).user).toMatchObject({
    name: "",
    suggestedName: "Ida Berg",
  });
  const ida = await server.signIn("Ida", { email, studioId });
  expect((await ida.getMe()).memberships).toMatchObject([{ role: "trainer", staffId }]);
  expect((await manager.listTeam()).items[1]).toMatchObject({ name: "Ida Berg", hasJoined: true });
});

test("past 50 invitations a day, the person is added without a mail", async () => {
  const { manager } = await server.openStudio();
  const invite = () => manager.inviteStaff({ name: "Ida Berg", email: uniqueEmail(), role: "trainer" });
  const unmailed = (await Promise.all(Array.from({ length: 51 }, invite))).filter(
    ({ isMailed }) => !isMailed,
  );
  expect(unmailed).toHaveLength(1);
  await expect(manager.resendStaffInvitation({ staffId: unmailed[0].id })).rejects.toMatchObject({
    code: "mail_limit_reached",
  });
});

test("the owner stays a manager until they hand over, and only they can", async () => {
  const { manager: owner, addStaff } = await server.openStudio();
  const [deputy, ida] = await Promise.all([addStaff("Jonas Falk", "manager"), addStaff("Ida Berg")]);
  const invited = await owner.inviteStaff({ name: "Rosa Lind", email: uniqueEmail(), role: "manager" });
  const stays = { status: 409, code: "owner_stays_manager" };
  await expect(deputy.removeTeamMember({ staffId: owner.staffId })).rejects.toMatchObject(stays);
  await expect(owner.updateTeamMember({ staffId: owner.staffId, role: "trainer" })).rejects.toMatchObject(
    stays,
  );
  await expect(deputy.handOverStudio({ staffId: deputy.staffId })).rejects.toMatchObject({ status: 403 });
  await expect(owner.handOverStudio({ staffId: invited.id })).rejects.toMatchObject({
    code: "new_owner_not_joined",
  });

  await owner.handOverStudio({ staffId: ida.staffId });
  expect((await ida.getMe()).memberships).toMatchObject([{ role: "manager", isOwner: true }]);
  await expect(owner.removeTeamMember({ staffId: ida.staffId })).rejects.toMatchObject(stays);
  await ida.removeTeamMember({ staffId: owner.staffId });
  expect((await owner.getMe()).memberships).toEqual([]);
});

test.each([
  ["demotion", ({ manager }, staffId) => manager.updateTeamMember({ staffId, role: "trainer" })],
  ["removal", ({ manager }, staffId) => manager.removeTeamMember({ staffId })],
])("a %s holds at once, for requests and on an open socket", async (_change, change) => {
  const [studio, elsewhere] = await Promise.all([server.openStudio(), server.openStudio()]);
  const deputy = await studio.addStaff("Jonas Falk", "manager");
  const { id: sessionId } = await studio.addSession();
  const { events } = await openSocket(deputy);

  await change(studio, deputy.staffId);
  await expect(deputy.getRevenue()).rejects.toMatchObject({ status: 403 });
  await expect.poll(() => events).toContainEqual({ type: "membership.changed", studioId: studio.id });

  await studio.manager.bookSession({ sessionId });
  // A later event that does arrive shows that the booking's was not merely slow.
  await elsewhere.manager.inviteStaff({ name: deputy.name, email: deputy.email, role: "trainer" });
  await expect.poll(() => events.filter(({ studioId }) => studioId === elsewhere.id)).toHaveLength(2);
  expect(events.filter(({ type }) => type === "booking.changed" || type === "notice.new")).toEqual([]);
});

test("removal flags future sessions for cover, and inviting again brings the same record back", async () => {
  const { manager, addStaff, addSessions } = await server.openStudio();
  const { staffId, name, email } = await addStaff("Ida Berg");
  const repeat = { rule: "daily", until: "2027-03-02" };
  await addSessions({ trainerId: staffId, date: "2027-02-28", repeat });
  const flags = async () =>
    (await manager.listSessions({ from: "2027-02-28", to: repeat.until })).items.map((one) => one.needsCover);

  expect(await manager.removeTeamMember({ staffId })).toMatchObject({ upcomingSessions: 2 });
  expect((await flags()).slice(1)).toEqual([true, true]);
  expect((await manager.listStaff()).items).toHaveLength(1);

  expect(await manager.inviteStaff({ name, email, role: "trainer" })).toMatchObject({ id: staffId });
  expect(await flags()).toEqual([false, false, false]);
});

test("a service that only a removed person offered has no slots until a manager chooses again", async () => {
  const { manager, addStaff } = await server.openStudio({ field: "beauty" });
  const { staffId } = await addStaff("Ida Berg");
  const facial = { name: "Facial", kind: "appointment", durationMin: 60, capacity: 1, price: 4000 };
  const { id: serviceId } = await manager.createService({ ...facial, staffIds: [staffId] });
  await manager.removeTeamMember({ staffId });
  async function hasSlotsAfter(changes) {
    await manager.updateService({ serviceId, ...changes });
    const { items } = await manager.listSlots({ serviceId, from: "2027-03-03", to: "2027-03-03" });
    return items.some(({ times }) => times.length > 0);
  }
  expect(await hasSlotsAfter({ price: 4500 })).toBe(false);
  expect(await hasSlotsAfter({ staffIds: [staffId, manager.staffId] })).toBe(true);
  expect(await hasSlotsAfter({ staffIds: [] })).toBe(true);
});
