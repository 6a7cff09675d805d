import { expect, test } from "vitest";
import { uniqueEmail } from "../../../test/support/driver";
import { invitationSecret, sellPass } from "../../../test/support/frontDesk";
import { outboxOf } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const spent = { status: 409, code: "card_invitation_spent" };

/** A card with a pass: whoever holds the card sees the pass. */
async function cardAtTheDesk(details = {}) {
  const studio = await server.openStudio();
  const { id: clientId } = await studio.manager.createClient({ name: "Clara Brandt", ...details });
  const pass = await sellPass(studio, clientId);
  const isHeldBy = async (person) => (await person.listMyPasses()).items.some(({ id }) => id === pass.id);
  const signIn = (name, email = uniqueEmail()) => server.signIn(name, { email, studioId: studio.id });
  return { studio, manager: studio.manager, clientId, isHeldBy, signIn };
}

test("someone who signs in later finds the pass that they bought at the desk, and books with that card", async () => {
  const email = uniqueEmail();
  const { studio, clientId, isHeldBy, signIn } = await cardAtTheDesk({ email: ` ${email.toUpperCase()} ` });
  const clara = await signIn("Clara Brandt", email);
  expect(await isHeldBy(clara)).toBe(true);
  expect(await clara.bookSession({ sessionId: (await studio.addSession()).id })).toMatchObject({ clientId });
});

test("an account that came first gets the card, and the studio sees nothing of its profile", async () => {
  const clara = await server.signIn("Private Name");
  await clara.updateMe({ phone: "+49 30 901820" });
  const { manager, clientId, isHeldBy } = await cardAtTheDesk({ email: clara.email });
  expect(await isHeldBy(clara)).toBe(true);
  expect(JSON.stringify(await manager.getClient({ clientId }))).not.toMatch(
    new RegExp(`Private|901820|${clara.userId}`),
  );
});

test("the same name and phone claim nothing: booking makes a card of its own", async () => {
  const { studio, clientId, isHeldBy, signIn } = await cardAtTheDesk({ phone: "030 901820" });
  const namesake = await signIn("Clara Brandt");
  await namesake.updateMe({ phone: "+49 30 901820" });
  const booking = await namesake.bookSession({ sessionId: (await studio.addSession()).id });
  expect(booking.clientId).not.toBe(clientId);
  expect(await isHeldBy(namesake)).toBe(false);
});

test("a new e-mail attaches a card that nobody holds, and never moves a held one", async () => {
  const { manager, clientId, isHeldBy, signIn } = await cardAtTheDesk();
  const [clara, other] = await Promise.all([signIn("Clara Brandt"), signIn("Ben Roth")]);
  await manager.updateClient({ clientId, email: clara.email });
  await manager.updateClient({ clientId, email: other.email });
  expect(await isHeldBy(await signIn("Ben Roth", other.email))).toBe(false);
  expect(await isHeldBy(clara)).toBe(true);
});

test("an unlinked card is taken back by neither its e-mail nor an earlier invitation", async () => {
  const email = uniqueEmail();
  const { studio, manager, clientId, isHeldBy, signIn } = await cardAtTheDesk({ email });
  const secret = await invitationSecret(studio, clientId);
  await signIn("Wrong Person", email);
  expect(await manager.unlinkClient({ clientId })).toMatchObject({ isLinked: false });
  await manager.updateClient({ clientId, email, note: "Saved again" });

  const wrong = await signIn("Wrong Person", email);
  await expect(wrong.acceptInvitation({ secret })).rejects.toMatchObject(spent);
  expect(await isHeldBy(wrong)).toBe(false);

  const rightEmail = uniqueEmail();
  await manager.updateClient({ clientId, email: rightEmail });
  expect(await isHeldBy(await signIn("Clara Brandt", rightEmail))).toBe(true);
});

test.each(["before", "after"])(
  "an e-mail that was corrected before the unlinking claims the card, when it is proved %s",
  async (when) => {
    const [mistyped, email] = [uniqueEmail(), uniqueEmail()];
    const { manager, clientId, isHeldBy, signIn } = await cardAtTheDesk({ email: mistyped });
    await signIn("Wrong Person", mistyped);
    const early = when === "before" && (await signIn("Clara Brandt", email));
    await manager.updateClient({ clientId, email });
    await manager.unlinkClient({ clientId });
    expect(await isHeldBy(await signIn("Wrong Person", mistyped))).toBe(false);
    expect(await isHeldBy(early || (await signIn("Clara Brandt", email)))).toBe(true);
  },
);

test("an e-mail stays barred when a later holder is unlinked, unless it was changed", async () => {
  const email = uniqueEmail();
  const { studio, manager, clientId, isHeldBy, signIn } = await cardAtTheDesk({ email });
  await signIn("Wrong Person", email);
  await manager.unlinkClient({ clientId });
  await (await signIn("Ben Roth")).acceptInvitation({ secret: await invitationSecret(studio, clientId) });
  await manager.unlinkClient({ clientId });
  expect(await isHeldBy(await signIn("Wrong Person", email))).toBe(false);

  await (await signIn("Ida Weber")).acceptInvitation({ secret: await invitationSecret(studio, clientId) });
  const corrected = uniqueEmail();
  await manager.updateClient({ clientId, email: corrected });
  await manager.unlinkClient({ clientId });
  expect(await isHeldBy(await signIn("Clara Brandt", corrected))).toBe(true);
});

test("an invitation is good once, also when two people accept it at the same moment", async () => {
  const { studio, manager, clientId, isHeldBy, signIn } = await cardAtTheDesk();
  const secret = await invitationSecret(studio, clientId);
  const laterSecret = await invitationSecret(studio, clientId);
  const people = await Promise.all([signIn("Clara Brandt"), signIn("Ben Roth")]);
  expect(await people[0].previewInvitation({ secret })).toEqual({
    studioId: studio.id,
    studioName: "Lotus Yoga",
    clientName: "Clara Brandt",
  });
  expect(await isHeldBy(people[0])).toBe(false);

  const answers = await Promise.all(people.map((person) => person.send("acceptInvitation", { secret })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [winner, loser] = answers[0].ok ? people : people.reverse();
  expect([await isHeldBy(winner), await isHeldBy(loser)]).toEqual([true, false]);
  expect((await winner.send("acceptInvitation", { secret })).status).toBe(200);
  await expect(loser.previewInvitation({ secret: laterSecret })).rejects.toMatchObject(spent);
  await expect(manager.inviteClient({ clientId })).rejects.toMatchObject({ code: "card_already_linked" });
});

test("an invitation lasts 7 days", async () => {
  const { studio, clientId, signIn } = await cardAtTheDesk();
  const secret = await invitationSecret(studio, clientId);
  const clara = await signIn("Clara Brandt");
  await server.setNow("2027-03-08 08:59:59");
  expect((await clara.send("previewInvitation", { secret })).status).toBe(200);
  await server.setNow("2027-03-08 09:00:00");
  await expect(clara.acceptInvitation({ secret })).rejects.toMatchObject(spent);
  await expect(clara.acceptInvitation({ secret: "mistyped" })).rejects.toMatchObject(spent);
});

test("news of an unlinked card goes on the call list, and not to the address that lost it", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { clientId } = await studio.addClient("Clara Brandt");
  const { id: sessionId } = await studio.addSession();
  await manager.bookSession({ sessionId, clientId });
  await manager.unlinkClient({ clientId });

  const { callList } = await manager.updateSessions({ sessionId, scope: "one", time: "20:00" });
  expect(await outboxOf(server, studio)).toEqual([]);
  expect(callList).toMatchObject([{ id: clientId }]);
});
