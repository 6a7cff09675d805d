import { describe, expect, test } from "vitest";
import {
  annaHoldsTheOnlyPlace,
  freePlacesIn,
  noticesOf,
  upcomingOf,
} from "../../../test/support/bookingScene";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

describe("booking", () => {
  test("a client's booking is pending and holds its place; staff's and automatic ones are confirmed", async () => {
    const { studio, manager, anna, ben, session, sessionId } = await annaHoldsTheOnlyPlace(server);
    expect(await upcomingOf(anna)).toMatchObject([{ status: "pending", price: 800 }]);
    expect(await freePlacesIn(ben, session)).toBe(0);
    await expect(ben.bookSession({ sessionId })).rejects.toMatchObject({ code: "session_full" });
    await expect(anna.bookSession({ sessionId })).rejects.toMatchObject({ code: "already_booked" });

    const morning = { sessionId: (await studio.addSession({ time: "10:00" })).id };
    expect((await manager.bookSession({ ...morning, clientId: anna.clientId })).status).toBe("confirmed");
    await manager.updateStudio({ autoConfirm: true });
    expect((await ben.bookSession(morning)).status).toBe("confirmed");
  });

  test("once a session has started only staff can book it, and they can make the card in place", async () => {
    const { manager, ben, sessionId } = await annaHoldsTheOnlyPlace(server, { capacity: 3 });
    const newClient = { name: "Walter Weiss", phone: "030 901820" };
    await expect(ben.bookSession({ sessionId, newClient })).rejects.toMatchObject({ status: 403 });
    await server.setNow("2027-03-03 19:00");
    await expect(ben.bookSession({ sessionId })).rejects.toMatchObject({ code: "session_started" });

    const walkIn = await manager.bookSession({ sessionId, newClient });
    expect(walkIn.status).toBe("confirmed");
    expect(await manager.getClient({ clientId: walkIn.clientId })).toMatchObject({
      name: "Walter Weiss",
      phone: "+4930901820",
    });
  });

  test("a refused booking leaves no new card behind", async () => {
    const { manager, sessionId } = await annaHoldsTheOnlyPlace(server);
    await expect(
      manager.bookSession({ sessionId, newClient: { name: "Walter Weiss" } }),
    ).rejects.toMatchObject({ code: "session_full" });
    expect((await manager.searchClients({ query: "Walter" })).items).toEqual([]);
  });

  test("an added place goes to the person being booked, and a trainer may add one only from the start", async () => {
    const { studio, manager, anna, ben } = await annaHoldsTheOnlyPlace(server);
    const trainer = await studio.addStaff("Tomas Novak");
    const { id: sessionId } = await studio.addSession({
      trainerId: trainer.staffId,
      time: "10:00",
      capacity: 1,
    });
    await anna.bookSession({ sessionId });
    await ben.joinWaitlist({ sessionId });
    const squeezeIn = (name) => ({ sessionId, newClient: { name }, addPlace: true });

    await manager.bookSession(squeezeIn("Carla"));
    expect((await ben.listMyWaitlist()).items).toMatchObject([{ position: 1 }]);
    await expect(ben.bookSession({ sessionId, addPlace: true })).rejects.toMatchObject({ status: 403 });
    await expect(trainer.bookSession(squeezeIn("Dora"))).rejects.toMatchObject({ code: "cannot_add_place" });
    await server.setNow("2027-03-03 10:00");
    await trainer.bookSession(squeezeIn("Dora"));
    const { items } = await trainer.listSessions({ from: "2027-03-03", to: "2027-03-03" });
    expect(items).toMatchObject([{ capacity: 3, freePlaces: 0 }]);
  });
});

describe("cancelling", () => {
  test("for 19:00, a client's cancellation works at 06:59:59 and is refused at 07:00:00", async () => {
    const { manager, anna, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
    await server.setNow("2027-03-03 06:59:59");
    expect((await anna.updateBooking({ bookingId, status: "cancelled" })).status).toBe("cancelled");

    await server.setNow("2027-03-03 07:00:00");
    const cancel = { bookingId: (await anna.bookSession({ sessionId })).id, status: "cancelled" };
    await expect(anna.updateBooking(cancel)).rejects.toMatchObject({ status: 409, code: "cancel_too_late" });
    await manager.updateBooking(cancel);
    expect(await noticesOf(anna, "booking_cancelled")).toHaveLength(1);
    expect(await noticesOf(manager, "client_cancelled")).toHaveLength(1);
  });

  test("only staff can cancel a marked booking, and that gives its visit back", async () => {
    const { studio, manager, anna, bookingId } = await annaHoldsTheOnlyPlace(server);
    const { id: passId } = await sellPass(studio, anna.clientId, 1);
    await manager.updateBooking({ bookingId, status: "attended" });
    expect(await manager.getPass({ passId })).toMatchObject({ visitsLeft: 0, status: "used" });

    await expect(anna.updateBooking({ bookingId, status: "cancelled" })).rejects.toMatchObject({
      code: "booking_marked",
    });
    await manager.updateBooking({ bookingId, status: "cancelled" });
    expect(await anna.getMyBooking({ bookingId })).toMatchObject({ status: "cancelled", passId: null });
    expect(await manager.getPass({ passId })).toMatchObject({ visitsLeft: 1, status: "active" });
  });

  test("an appointment has no waitlist, and cancelling its booking frees the time", async () => {
    const { manager, anna, ben } = await annaHoldsTheOnlyPlace(server);
    const massage = await manager.createService({
      name: "Massage",
      kind: "appointment",
      durationMin: 60,
      capacity: 1,
      price: 5000,
    });
    const wish = { serviceId: massage.id, trainerId: manager.staffId, date: "2027-03-04", time: "11:00" };
    const { id: bookingId, sessionId } = await anna.bookAppointment(wish);
    await expect(ben.bookAppointment(wish)).rejects.toMatchObject({ code: "time_not_free" });
    await expect(manager.joinWaitlist({ sessionId, clientId: ben.clientId })).rejects.toMatchObject({
      code: "no_waitlist",
    });

    await anna.updateBooking({ bookingId, status: "cancelled" });
    expect((await ben.bookAppointment(wish)).clientId).toBe(ben.clientId);
  });
});

test("staff who act as clients of their own studio are under a client's rules", async () => {
  const studio = await server.openStudio();
  const asClient = studio.manager.with({ as: "client" });
  const { id: bookingId, status } = await asClient.bookSession({ sessionId: (await studio.addSession()).id });
  expect(status).toBe("pending");
  await server.setNow("2027-03-03 07:00");
  await expect(asClient.updateBooking({ bookingId, status: "cancelled" })).rejects.toMatchObject({
    code: "cancel_too_late",
  });
});
