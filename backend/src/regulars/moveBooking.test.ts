import { expect, test } from "vitest";
import { annaHoldsTheOnlyPlace, noticesOf, upcomingOf } from "../../../test/support/bookingScene";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("a move carries price and payment, and gives the old place to the waitlist", async () => {
  const { studio, manager, anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  await ben.joinWaitlist({ sessionId });
  await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 800, method: "cash" });
  await manager.updateService({ serviceId: studio.service.id, price: 900 });
  const thursday = await studio.addSession({ date: "2027-03-04" });

  const moved = await manager.moveBooking({ bookingId, sessionId: thursday.id });
  expect((await anna.listMyBookings({ when: "past" })).items).toEqual([]);
  expect(await upcomingOf(anna)).toMatchObject([
    { sessionId: thursday.id, price: 800, bill: { paid: 800, due: 0 } },
  ]);
  expect(await anna.getMyBooking({ bookingId })).toMatchObject({
    status: "cancelled",
    movedToId: moved.id,
    bill: { paid: 0, toRefund: 0 },
  });
  expect((await anna.listNotices()).items).toMatchObject([{ kind: "booking_moved" }]);
  expect(await upcomingOf(ben)).toMatchObject([{ sessionId, status: "confirmed" }]);
});

test("a move into a full session, or a client's move after the deadline, changes nothing", async () => {
  const { studio, anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  const full = await studio.addSession({ date: "2027-03-04", capacity: 1 });
  const open = await studio.addSession({ date: "2027-03-05" });
  await ben.bookSession({ sessionId: full.id });
  await ben.joinWaitlist({ sessionId });

  await expect(anna.moveBooking({ bookingId, sessionId: full.id })).rejects.toMatchObject({
    code: "session_full",
  });
  await expect(anna.moveBooking({ bookingId, sessionId })).rejects.toMatchObject({ code: "already_booked" });
  await expect(anna.moveBooking({ bookingId })).rejects.toMatchObject({ status: 400 });
  await server.setNow("2027-03-03 07:00");
  await expect(anna.moveBooking({ bookingId, sessionId: open.id })).rejects.toMatchObject({
    code: "cancel_too_late",
  });
  expect(await upcomingOf(anna)).toMatchObject([{ id: bookingId, status: "pending" }]);
  expect((await ben.listMyWaitlist()).items).toHaveLength(1);
});

test("an appointment can move onto part of its own time, and keeps it when the new time is taken", async () => {
  const studio = await server.openStudio();
  const [anna, ben] = await Promise.all([studio.addClient("Anna Adler"), studio.addClient("Ben Brandt")]);
  const cut = await studio.manager.createService({
    name: "Cut",
    kind: "appointment",
    durationMin: 60,
    capacity: 1,
    price: 4000,
  });
  const at = (time) => ({ serviceId: cut.id, date: "2027-03-04", time });
  const first = await anna.bookAppointment(at("11:00"));

  const { id: bookingId } = await anna.moveBooking({ bookingId: first.id, appointment: at("11:30") });
  await ben.bookAppointment(at("10:30"));
  await expect(anna.moveBooking({ bookingId, appointment: at("11:00") })).rejects.toMatchObject({
    code: "time_not_free",
  });
  expect(await upcomingOf(anna)).toMatchObject([
    { session: { start: "2027-03-04T10:30:00.000Z", status: "scheduled" } },
  ]);
});

test("another service brings its own price, and each trainer hears only of their own session", async () => {
  const studio = await server.openStudio();
  const [anna, tomas, uma] = await Promise.all([
    studio.addClient("Anna Adler"),
    studio.addStaff("Tomas"),
    studio.addStaff("Uma"),
  ]);
  const barre = await studio.manager.createService({
    name: "Barre",
    durationMin: 60,
    capacity: 8,
    price: 1200,
  });
  const from = await studio.addSession({ trainerId: tomas.staffId });
  const to = await studio.addSession({ trainerId: uma.staffId, serviceId: barre.id });
  const move = { bookingId: (await anna.bookSession({ sessionId: from.id })).id, sessionId: to.id };

  await expect(tomas.moveBooking(move)).rejects.toMatchObject({ status: 404 });
  expect((await anna.moveBooking(move)).price).toBe(1200);
  expect(await noticesOf(tomas, "client_cancelled")).toMatchObject([
    { body: "Anna Adler: no longer Yoga, Wed 3 Mar, 19:00" },
  ]);
  expect(await noticesOf(uma, "new_booking")).toMatchObject([
    { body: "Anna Adler: now Barre, Wed 3 Mar, 19:00" },
  ]);
});

test("a pass that staff applied follows a move, as far as it covers the new day", async () => {
  const { studio, manager, anna, bookingId } = await annaHoldsTheOnlyPlace(server);
  const { id: passId } = await sellPass(studio, anna.clientId, 1, { startsOn: "2027-03-10" });
  await manager.payByPass({ bookingId, passId });

  const thursday = await studio.addSession({ date: "2027-03-04" });
  const moved = await anna.moveBooking({ bookingId, sessionId: thursday.id });
  expect(await upcomingOf(anna)).toMatchObject([{ passId, bill: { due: 0 } }]);
  expect(moved.passId).toBe(passId);

  const afterExpiry = await studio.addSession({ date: "2027-05-04" });
  await anna.moveBooking({ bookingId: moved.id, sessionId: afterExpiry.id });
  expect(await upcomingOf(anna)).toMatchObject([{ passId: null, bill: { due: 800 } }]);
  expect((await manager.getPass({ passId })).visitsLeft).toBe(1);
});

test("a refund that was forgiven on one visit does not make the next one free", async () => {
  const { studio, manager, anna, bookingId } = await annaHoldsTheOnlyPlace(server);
  await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 800, method: "cash" });
  await manager.updateBooking({ bookingId, status: "attended" });
  const { items: refunds } = await manager.refundVisit({
    bookingId,
    amount: 800,
    reason: "She was not here",
  });
  await manager.updateBooking({ bookingId, status: "confirmed" });

  await manager.moveBooking({ bookingId, sessionId: (await studio.addSession({ date: "2027-03-04" })).id });
  expect(await upcomingOf(anna)).toMatchObject([{ bill: { paid: 0, due: 800 } }]);
  await manager.voidPayment({ paymentId: refunds[0].id, reason: "She left the money with us" });
  expect(await upcomingOf(anna)).toMatchObject([{ bill: { paid: 800, due: 0 } }]);
});
