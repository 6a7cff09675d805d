import { expect, test } from "vitest";
import { freePlacesIn, upcomingOf } from "../../../test/support/bookingScene";
import { uniqueEmail } from "../../../test/support/driver";
import { sellPass } from "../../../test/support/frontDesk";
import { siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const namesIn = ({ items }) => items.map(({ name }) => name);

async function parentOfTwins() {
  const studio = await server.openStudio();
  const parent = await studio.addClient("Petra Lang");
  const twins = [await parent.addChild({ name: "Mia Lang" }), await parent.addChild({ name: "Max Lang" })];
  const session = await studio.addSession({ capacity: 8 });
  for (const twin of twins) await parent.bookSession({ sessionId: session.id, clientId: twin.id });
  const bothAttend = async () => {
    for (const { id } of await upcomingOf(parent))
      await studio.manager.updateBooking({ bookingId: id, status: "attended" });
  };
  return { studio, manager: studio.manager, parent, twins, session, bothAttend };
}

test("twins in a class of 8 leave 6 places, cannot be booked twice, and take a shared pass from 16 to 14", async () => {
  const { studio, manager, parent, twins, session, bothAttend } = await parentOfTwins();
  const pass = await sellPass(studio, parent.clientId, 16, { shared: true });
  expect(await freePlacesIn(parent, session)).toBe(6);
  await expect(parent.bookSession({ sessionId: session.id, clientId: twins[0].id })).rejects.toMatchObject({
    code: "already_booked",
  });
  expect(await upcomingOf(parent)).toMatchObject([
    { clientName: "Mia Lang", isForFamily: true, bill: { cover: { passId: pass.id } } },
    { clientName: "Max Lang", isForFamily: true, bill: { cover: { passId: pass.id } } },
  ]);
  await bothAttend();
  expect((await manager.getPass({ passId: pass.id })).visitsLeft).toBe(14);
});

test("the parent and the manager see what each owes, and the total", async () => {
  const { manager, parent, twins, bothAttend } = await parentOfTwins();
  await bothAttend();
  const dues = { items: [{ due: 0 }, { due: 800 }, { due: 800 }], due: 1600 };
  expect(await parent.listFamily()).toMatchObject(dues);
  expect(await manager.getCardFamily({ clientId: twins[1].id })).toMatchObject({ ...dues, tie: "account" });
});

test("a child can be renamed by their own parent alone, and not to a sibling's name", async () => {
  const { studio, parent, twins } = await parentOfTwins();
  const rename = (name) => ({ clientId: twins[0].id, name });
  await expect(parent.addChild({ name: "lang MAX" })).rejects.toMatchObject({
    fields: { name: "Max Lang is already in your family." },
  });
  await expect(parent.updateFamilyMember(rename("Max Lang"))).rejects.toMatchObject({
    code: "family_name_taken",
  });
  await expect((await studio.addClient("Otto Other")).updateFamilyMember(rename("X"))).rejects.toMatchObject({
    status: 404,
  });
  await parent.updateFamilyMember(rename("Miriam Lang"));
  expect(namesIn(await parent.listFamily())).toEqual(["Petra Lang", "Miriam Lang", "Max Lang"]);
});

test.each([
  { relation: "own", bookedName: "Mia Lang" },
  { relation: "family", bookedName: "Petra Lang" },
])(
  "after answering $relation for a card in another name, one's own booking is for $bookedName",
  async ({ relation, bookedName }) => {
    const studio = await server.openStudio();
    const parent = await server.signIn("Petra Lang", { studioId: studio.id });
    const card = await studio.manager.createClient({ name: "Mia Lang", email: parent.email });
    expect((await parent.listFamily()).items).toMatchObject([{ isUnsure: true }]);

    await parent.updateFamilyMember({ clientId: card.id, relation });
    expect((await parent.listFamily()).items).toMatchObject([{ isUnsure: false, isOwn: relation === "own" }]);
    await parent.bookSession({ sessionId: (await studio.addSession()).id });
    expect(await upcomingOf(parent)).toMatchObject([{ clientName: bookedName }]);
  },
);

test("staff can set a family up before the parent has signed in, and add to it afterwards", async () => {
  const { manager, id: studioId } = await server.openStudio();
  const email = uniqueEmail();
  const { id: clientId } = await manager.createClient({ name: "Petra Lang", email });
  const addNew = async (name) =>
    manager.addRelative({ clientId, relativeId: (await manager.createClient({ name })).id });
  await addNew("Mia Lang");
  expect(await manager.getCardFamily({ clientId })).toMatchObject({ tie: "email", items: { length: 2 } });

  const parent = await server.signIn("Petra Lang", { email, studioId });
  await addNew("Max Lang");
  expect((await parent.listFamily()).items).toMatchObject([
    { name: "Petra Lang", isOwn: true },
    { name: "Mia Lang", isOwn: false, isUnsure: false },
    { name: "Max Lang", isOwn: false, isUnsure: false },
  ]);
});

test("staff cannot take a card from another account or e-mail, or start a family with no way to sign in", async () => {
  const { manager, addClient } = await server.openStudio();
  const cardWith = async (email) => (await manager.createClient({ name: "Someone", email })).id;
  const [waiting, otherEmail, noEmail] = await Promise.all(
    [uniqueEmail(), uniqueEmail(), null].map(cardWith),
  );
  const refusalOf = (clientId, relativeId) =>
    manager.addRelative({ clientId, relativeId }).catch(({ code }) => code);

  expect(await refusalOf(waiting, (await addClient("Otto Other")).clientId)).toBe("family_other_holder");
  expect(await refusalOf(waiting, otherEmail)).toBe("family_other_email");
  expect(await refusalOf(noEmail, waiting)).toBe("family_needs_email");
});

test.each(["the desk", "a booking"])(
  "a live card in the holder's name stands in for an archived one that %s made",
  async (maker) => {
    const { id: studioId, manager, addSessions } = await server.openStudio();
    const sessions = await addSessions({ repeat: { rule: "daily", until: "2027-03-05" } });
    const clara = await server.signIn("Clara Brandt", { studioId });
    const book = async () => (await clara.bookSession({ sessionId: sessions.pop().id })).clientId;
    const addCard = async () => (await manager.createClient({ name: "Clara Brandt", email: clara.email })).id;
    const older = await (maker === "the desk" ? addCard() : book());
    const newer = await addCard();

    await manager.updateClient({ clientId: older, archived: true });
    expect(await book()).toBe(newer);
    await manager.updateClient({ clientId: newer, archived: true });
    await clara.addChild({ name: "Mia Brandt" });
    await expect(book()).rejects.toMatchObject({ code: "card_archived" });
  },
);

async function archivedVisitor(cardName) {
  const studio = await server.openStudio();
  const { manager } = studio;
  const clara = { name: "Clara Brandt", email: uniqueEmail() };
  const { id: clientId } = await manager.createClient({ ...clara, name: cardName });
  await manager.updateClient({ clientId, archived: true });
  const visitor = siteVisitor(server, studio);
  const path = `/book/${(await studio.addSession()).id}`;
  await visitor.postWithCode(path, clara);
  const offered = async () => (await visitor.get(path)).html.match(/(?<=name="who"[^>]*value=")[^"]+/g);
  return { manager, clara, offered, book: (who) => visitor.post(path, { who }) };
}

test("the website offers a live duplicate, and not the archived card", async () => {
  const { manager, clara, offered } = await archivedVisitor("Clara Brandt");
  const live = await manager.createClient(clara);
  expect(await offered()).toEqual([live.id, "child"]);
});

test.each(["Clara Brandt", "C. Brandt"])(
  "the website refuses an only card, %s, that is archived",
  async (name) => {
    const { offered, book } = await archivedVisitor(name);
    const [first] = await offered();
    expect(await book(first)).toMatchObject({ status: 409, html: expect.stringContaining("archived") });
  },
);
