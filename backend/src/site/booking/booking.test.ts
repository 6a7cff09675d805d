import { expect, test, vi } from "vitest";
import { apiClient } from "../../../../dev/apiClient";
import { uniqueEmail } from "../../../../test/support/driver";
import { outboxOf } from "../../../../test/support/outbox";
import { linkIn, siteVisitor } from "../../../../test/support/siteVisitor";
import { testServer } from "../../../../test/support/testServer";
import { endOldVisits } from "../web/endOldVisits";

const server = testServer();

async function scene(sessionDetails = {}) {
  const studio = await server.openStudio();
  const session = await studio.addSession(sessionDetails);
  const register = () => studio.manager.getSession({ sessionId: session.id });
  const jana = { name: "Jana Weber", email: uniqueEmail() };
  return {
    ...studio,
    session,
    register,
    jana,
    visitor: siteVisitor(server, studio),
    path: `/book/${session.id}`,
  };
}

async function confirmationTo({ email }) {
  const find = async () => (await server.mailTo(email)).find((mail) => mail.attachments);
  await expect.poll(find).toBeDefined();
  return find();
}

test("a code books the place and mails the event; a returning visitor needs none", async () => {
  const { visitor, path, jana, register, addSession } = await scene();
  const mistyped = await visitor.post(path, { ...jana, email: "jana@" });
  expect(mistyped.html).toMatch(/value="Jana Weber".*value="jana@".*Enter an e-mail address/);
  const guessed = await visitor.post(path, { ...jana, step: "check", code: "123456" });
  expect([guessed.status, (await register()).bookings]).toEqual([401, []]);
  expect(guessed.html).toMatch(/value="Jana Weber".*This code is wrong/);

  expect((await visitor.postWithCode(path, jana)).html).toContain("Your place is held");
  const [booking] = (await register()).bookings;
  const [{ content }] = (await confirmationTo(jana)).attachments;
  for (const line of [
    `UID:${booking.id}@studiolo`,
    "DTSTART:20270303T180000Z",
    "DTEND:20270303T190000Z",
    "TRIGGER:-PT1H",
  ]) {
    expect(content).toContain(`\r\n${line}\r\n`);
  }

  expect((await visitor.post(path)).url).toContain(`/booking/${booking.id}/`);
  const another = await addSession({ date: "2027-03-04" });
  expect((await visitor.post(`/book/${another.id}`)).html).toContain("Your place is held");
});

test("the cookie opens websites alone, and no other site can post with it", async () => {
  const { visitor, path, jana, register, manager, slug } = await scene();
  await visitor.postWithCode("/bookings", jana);
  expect(visitor.jar.setCookie).toMatch(/Path=\/s;.*HttpOnly; SameSite=Lax/);
  const { cookie } = visitor.jar;
  await expect(apiClient({ url: server.url, token: cookie.split("=")[1] }).getMe()).rejects.toMatchObject({
    status: 401,
  });

  const foreignHeaders = [
    { Origin: "https://example.org" },
    { Origin: "null" },
    { "Sec-Fetch-Site": "cross-site" },
    { "Sec-Fetch-Site": "same-site" },
  ];
  for (const headers of foreignHeaders) expect((await visitor.post(path, jana, headers)).status).toBe(403);
  await visitor.get(`${path}?name=Jana&who=me`);
  expect((await register()).bookings).toEqual([]);

  expect((await visitor.post("/sign-out", { next: "//example.org" })).url).toBe(`${server.url}/s/${slug}`);
  for (const spent of [cookie, `studiolo_visitor=${manager.token}`]) {
    visitor.jar.cookie = spent;
    expect((await visitor.get("/bookings")).html).toContain("Send me a code");
  }
});

test("the mailed link opens one booking, under the client's deadline", async () => {
  const { visitor, path, jana, register, manager, slug, addSession } = await scene();
  await visitor.postWithCode(path, jana);
  const link = linkIn(await confirmationTo(jana));
  const [{ id, clientId }] = (await register()).bookings;
  const other = await manager.bookSession({ sessionId: (await addSession({ time: "10:00" })).id, clientId });
  const reader = siteVisitor(server, { slug });
  expect((await reader.get(link.replace(id, other.id))).status).toBe(404);
  expect((await reader.get(`${link}?change=cancel`)).html).toContain(
    "You can cancel for free before Wed 3 Mar, 07:00",
  );
  expect(reader.jar.cookie).toBe("");

  await server.setNow("2027-03-03 07:00:00");
  const late = await reader.post(link, { change: "cancel" });
  expect(late.html).toMatch(/too late to cancel.*Tell the studio I can’t come/);
  expect((await reader.post(link, { change: "cannotCome" })).html).toContain("The studio knows");

  await server.setNow("2027-03-03 06:59:59");
  expect((await reader.post(link, { change: "cancel" })).html).toContain("This booking is cancelled");
  expect((await register()).freePlaces).toBe(10);
  expect((await reader.get(`${link}/event.ics`)).html).toMatch(/SEQUENCE:1\r\n.*STATUS:CANCELLED/s);
  await manager.unlinkClient({ clientId });
  expect((await reader.get(link)).status).toBe(404);
});

test("the mailed link follows a booking that was moved", async () => {
  const { visitor, path, jana, register, manager, addSession } = await scene();
  await visitor.postWithCode(path, jana);
  const link = linkIn(await confirmationTo(jana));
  const [{ id: bookingId }] = (await register()).bookings;
  await manager.moveBooking({ bookingId, sessionId: (await addSession({ date: "2027-03-05" })).id });
  expect((await visitor.get(link)).html).toContain("Friday 5 March");
});

test("cancelling on a page from before two moves shows the new place, and keeps it", async () => {
  const { visitor, path, jana, register, manager, addSession } = await scene();
  const [openPage] = (await visitor.postWithCode(path, jana)).url.split("?");
  let [booking] = (await register()).bookings;
  for (const date of ["2027-03-04", "2027-03-05"]) {
    booking = await manager.moveBooking({
      bookingId: booking.id,
      sessionId: (await addSession({ date })).id,
    });
  }
  const { html } = await visitor.post(openPage, { change: "cancel" });
  expect(html).toMatch(/has been moved.*Friday 5 March.*Yes, cancel it/);
  expect((await visitor.get(`${openPage}/event.ics`)).html).toContain("DTSTART:20270305T180000Z");
  const [, newPage] = /action="([^"]+\/booking\/[^"]+)"/.exec(html);
  expect((await visitor.post(newPage, { change: "cancel" })).html).toContain("This booking is cancelled");
});

test("a mail that was held up follows a move, and is dropped after a cancellation", async ({
  onTestFinished,
}) => {
  const studio = await scene();
  const { visitor, path, jana, register, manager, addSession } = studio;
  const { send } = server.runtime.mailer;
  const mailer = vi.spyOn(server.runtime.mailer, "send").mockImplementation(async (mail) => {
    if (mail.subject.includes("Wed 3 Mar")) throw new Error("Try later");
    return send(mail);
  });
  onTestFinished(() => mailer.mockRestore());
  const heldId = async () => (await register()).bookings.find(({ status }) => status === "pending").id;

  await visitor.postWithCode(path, jana);
  await manager.updateBooking({ bookingId: await heldId(), status: "cancelled" });
  await visitor.post(path);
  await manager.moveBooking({
    bookingId: await heldId(),
    sessionId: (await addSession({ date: "2027-03-05" })).id,
  });

  const confirmations = async () =>
    (await outboxOf(server, studio)).filter(({ channel }) => channel === "confirmation");
  await expect.poll(confirmations).toMatchObject([{ outcome: "outdated" }, { outcome: "sent" }]);
  expect((await confirmationTo(jana)).subject).toContain("Fri 5 Mar");
});

test("a visitor's sign-in ends with its cookie, after a year", async () => {
  const { visitor, jana, manager } = await scene();
  await visitor.postWithCode("/bookings", jana);
  const asksForCode = async (now) => {
    await server.setNow(now);
    await endOldVisits.run(server.runtime);
    return (await visitor.get("/bookings")).html.includes("Send me a code");
  };
  expect([await asksForCode("2028-02-28 09:00"), await asksForCode("2028-03-02 09:00")]).toEqual([
    false,
    true,
  ]);
  expect((await manager.send("getMe")).status).toBe(200);
});

test("a place lost while the code was on its way leads to the waitlist", async () => {
  const { visitor, path, jana, register, manager, session } = await scene({ capacity: 1 });
  const rival = await manager.bookSession({ sessionId: session.id });
  expect((await visitor.postWithCode(path, jana)).html).toMatch(/This class is full.*Join waitlist/);
  expect((await register()).waitlist).toEqual([]);

  const waiting = await visitor.post(path, { noticeHours: "12" });
  expect((await register()).waitlist).toMatchObject([{ name: "Jana Weber", noticeHours: 12 }]);
  await visitor.post(/action="([^"]+\/leave)"/.exec(waiting.html)[1]);
  expect((await register()).waitlist).toEqual([]);
  expect((await visitor.post(path, { noticeHours: "2" })).html).toContain("Number 1 in line");
  await manager.updateBooking({ bookingId: rival.id, status: "cancelled" });
  expect((await visitor.get("/bookings")).html).toContain("Confirmed");
});

test("a visitor who is skipped on the waitlist gets one mail", async () => {
  const studio = await scene({ capacity: 1 });
  const { visitor, path, jana, manager, session } = studio;
  const rival = await manager.bookSession({ sessionId: session.id });
  await visitor.postWithCode(path, { ...jana, noticeHours: "12" });
  await server.setNow("2027-03-03 15:00");
  await manager.updateBooking({ bookingId: rival.id, status: "cancelled" });
  const toJana = (await outboxOf(server, studio)).filter(({ address }) => address === jana.email);
  expect(toJana).toMatchObject([{ channel: "mail" }]);
  await expect
    .poll(() => server.mailTo(jana.email))
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining("no longer waiting") }));
});

test("a parent adds a child, and is asked who it is for on a new device", async () => {
  const { visitor, path, jana, register, slug, addClient } = await scene();
  expect((await visitor.post(path, { ...jana, who: "child" })).html).toContain("Enter your child’s name");
  expect(
    (await visitor.postWithCode(path, { ...jana, who: "child", childName: "Mia Weber" })).html,
  ).toContain("For Mia Weber");
  expect((await visitor.post(path, { who: "child", childName: "mia weber" })).html).toContain(
    "For Mia Weber",
  );
  const stranger = await addClient("Ben Ott");
  expect((await visitor.post(path, { who: stranger.clientId })).status).toBe(404);

  const newDevice = siteVisitor(server, { slug });
  expect((await newDevice.postWithCode(path, jana)).html).toMatch(/Me, Jana Weber.*Mia Weber.*Another child/);
  expect((await register()).freePlaces).toBe(9);
  expect((await newDevice.post(path, { who: "me" })).html).toContain("For Jana Weber");
});

test("a card in another name under the visitor's e-mail is never booked unasked", async () => {
  const { visitor, path, jana, manager } = await scene();
  await manager.createClient({ name: "Mia Weber", email: jana.email });
  expect((await visitor.postWithCode(path, jana)).html).toMatch(/Mia Weber.*I am not named above/);
  expect((await visitor.post(path, { who: "me" })).html).toContain("For Jana Weber");
});

test("a child's name that matches no held card is asked about before it makes another", async () => {
  const { visitor, path, jana, manager, register } = await scene();
  await manager.createClient({ name: "Mia Weber", email: jana.email });
  const { html } = await visitor.postWithCode(path, { ...jana, who: "child", childName: "Mia" });
  expect(html).toMatch(/One last step.*Mia Weber.*value="Mia"/);
  expect(html).not.toContain('checked=""');
  expect((await register()).bookings).toEqual([]);
  expect((await visitor.post(path, { who: "child", childName: "Leo" })).html).toContain("For Leo");
});

test("an appointment is booked at an offered time, which is then gone", async () => {
  const studio = await server.openStudio({ field: "beauty" });
  const [treatment] = (await studio.manager.listServices()).items;
  const visitor = siteVisitor(server, studio);
  const day = `serviceId=${treatment.id}&date=2027-03-03`;
  expect((await visitor.get(`/times?${day}`)).html).toContain("time=12:00");

  const path = `/book/appointment?${day}&time=12:00`;
  const booked = await visitor.postWithCode(path, { name: "Jana Weber", email: uniqueEmail() });
  expect(booked.html).toMatch(/Your place is held.*Wednesday 3 March.*12:00 – 13:00.*With Mara Lindqvist/);
  const second = siteVisitor(server, studio);
  expect((await second.get(`/times?${day}`)).html).not.toContain("time=12:00");
  expect((await second.get(path)).html).toContain("This time is no longer free");
  const [appointment] = (await studio.manager.listSessions({ from: "2027-03-03", to: "2027-03-03" })).items;
  expect((await second.get()).html + (await second.get("/book")).html).not.toContain(appointment.id);
  expect((await second.get(`/book/${appointment.id}`)).status).toBe(404);
});

test("confirming twice shows the chosen card's own appointment, and never another card's", async () => {
  const studio = await server.openStudio({ field: "beauty" });
  const [treatment] = (await studio.manager.listServices()).items;
  const visitor = siteVisitor(server, studio);
  await visitor.postWithCode("/bookings", { email: uniqueEmail() });
  for (const wish of ["time=12:00", `time=15:00&trainerId=${studio.manager.staffId}`]) {
    const path = `/book/appointment?serviceId=${treatment.id}&date=2027-03-03&${wish}`;
    const first = await visitor.post(path, { name: "Jana Weber" });
    expect(`${(await visitor.post(path)).url}?new`).toBe(first.url);
    expect((await visitor.post(path, { who: "child", childName: "Mia" })).html).toContain("no longer free");
  }
});
