import { expect, onTestFinished, test } from "vitest";
import { startServerProcess } from "../../../test/support/serverProcess";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const date = "2027-03-03";

/** On Wednesdays Ida works 10:00 to 18:00 with a break at 14:00. On 3 March she has a visit from 11:00 to 12:30. */
async function openSalon() {
  const salon = await server.openStudio({ field: "beauty" });
  const { manager } = salon;
  const [ida, clara] = await Promise.all([salon.addStaff("Ida Berg"), salon.addClient("Clara Brandt")]);
  const trainerId = ida.staffId;
  const addService = async (durationMin, more = {}) => {
    const terms = { name: "Facial", kind: "appointment", capacity: 1, price: 4000, cleanupMin: 15 };
    return (await manager.createService({ ...terms, durationMin, ...more })).id;
  };
  const timesFor = async (serviceId, search = {}) => {
    const { items } = await clara.listSlots({ serviceId, trainerId, from: date, to: date, ...search });
    return items.flatMap(({ times }) => times);
  };
  const breaks = [{ from: "14:00", to: "14:30" }];
  await manager.setWorkingHours({
    staffId: trainerId,
    week: [{ weekday: 3, from: "10:00", to: "18:00", breaks }],
  });
  const visit = await manager.bookAppointment({
    serviceId: await addService(90),
    trainerId,
    date,
    time: "11:00",
  });
  const wish = { serviceId: await addService(60), trainerId, date };
  return { ...salon, ida, clara, addService, timesFor, visit, wish };
}

test.each([
  [60, ["12:45"], "17:00", 12],
  [45, ["10:00", "12:45", "13:00"], "17:15", 15],
  [150, [], "15:30", 5],
])("a %i-minute service offers %j, and 14:30 to %s", async (durationMin, beforeBreak, last, count) => {
  const { addService, timesFor } = await openSalon();
  const times = await timesFor(await addService(durationMin));
  expect(times.slice(0, beforeBreak.length + 1)).toEqual([...beforeBreak, "14:30"]);
  expect([times.at(-1), times.length]).toEqual([last, count]);
});

test("an appointment is a private one-place session, and cancelling it frees the time", async () => {
  const { addClient, clara, ida, timesFor, wish } = await openSalon();
  const offered = await timesFor(wish.serviceId);
  const booking = await clara.bookAppointment({ ...wish, time: "15:00" });
  expect(booking).toMatchObject({ clientId: clara.clientId, status: "pending", price: 4000 });
  expect(await timesFor(wish.serviceId)).toEqual(["12:45", "16:15", "16:30", "16:45", "17:00"]);
  expect(await timesFor(wish.serviceId, { exceptSessionId: booking.sessionId })).toEqual(offered);
  expect((await ida.listNotices()).items[0].body).toContain("Clara Brandt: Facial, Wed 3 Mar, 15:00");

  const day = { from: date, to: date };
  expect((await clara.listSessions(day)).items).toMatchObject([{ id: booking.sessionId, capacity: 1 }]);
  expect((await (await addClient("Ben Roth")).listSessions(day)).items).toEqual([]);

  await clara.updateBooking({ bookingId: booking.id, status: "cancelled" });
  expect(await timesFor(wish.serviceId)).toEqual(offered);
});

test("anyone means the least booked of those who are free and offer the service", async () => {
  const { addClient, addService, clara, ida, manager, wish } = await openSalon();
  const anyone = { ...wish, trainerId: undefined, time: "15:00" };
  const masterOf = async (person, details) =>
    (await manager.getSession(await person.bookAppointment(details))).trainerId;

  expect(await masterOf(clara, anyone)).toBe(manager.staffId);
  await expect(clara.bookAppointment(anyone)).rejects.toMatchObject({ code: "already_booked" });
  expect(await masterOf(await addClient("Ben Roth"), anyone)).toBe(ida.staffId);

  const onlyIda = { ...anyone, serviceId: await addService(30, { staffIds: [ida.staffId] }), time: "17:00" };
  await expect(clara.bookAppointment({ ...onlyIda, trainerId: manager.staffId })).rejects.toMatchObject({
    message: "This master does not offer this service.",
  });
  expect(await masterOf(clara, onlyIda)).toBe(ida.staffId);
});

test("a master books a client into her own free time, and into nobody else's", async () => {
  const { clara, ida, manager, wish } = await openSalon();
  const forClara = { ...wish, time: "15:00", clientId: clara.clientId };
  await expect(ida.bookAppointment({ ...forClara, trainerId: manager.staffId })).rejects.toMatchObject({
    status: 404,
  });
  expect(await ida.bookAppointment(forClara)).toMatchObject({ status: "confirmed" });
});

test("only staff may ask for a start that is past or between the steps, and never for a taken one", async () => {
  const { clara, ida, manager, timesFor, wish } = await openSalon();
  await server.setNow("2027-03-03 16:45");
  expect(await timesFor(wish.serviceId)).toEqual(["17:00"]);
  const walkIn = { ...wish, clientId: clara.clientId, time: "16:40", anyStart: true };
  const refusal = { code: "time_not_free" };
  await expect(clara.bookAppointment(walkIn)).rejects.toMatchObject(refusal);
  await expect(manager.bookAppointment({ ...walkIn, anyStart: false })).rejects.toMatchObject(refusal);
  await expect(manager.bookAppointment({ ...walkIn, time: "12:40" })).rejects.toMatchObject(refusal);
  expect(await ida.bookAppointment(walkIn)).toMatchObject({ status: "confirmed" });

  await server.setNow("2027-03-04 09:00");
  const yesterday = { ...walkIn, time: "12:45" };
  await expect(ida.bookAppointment(yesterday)).rejects.toMatchObject(refusal);
  expect(await manager.bookAppointment(yesterday)).toMatchObject({ status: "confirmed" });
});

test("the next free time skips time off and closures, and a refusal names the nearest", async () => {
  const { clara, ida, manager, wish } = await openSalon();
  await expect(clara.bookAppointment({ ...wish, time: "14:00" })).rejects.toMatchObject({
    status: 409,
    message: "This time is not free. Nearest free: Wed 3 Mar, 14:30; Wed 3 Mar, 14:45; Wed 3 Mar, 15:00.",
  });
  const next = async () => (await manager.findNextFreeTime(wish)).freeTime;
  expect(await next()).toEqual({ trainerId: ida.staffId, date, time: "12:45" });
  await manager.addTimeOff({ staffId: ida.staffId, from: date, to: "2027-03-10", toTime: "15:10" });
  expect(await next()).toMatchObject({ date: "2027-03-10", time: "15:15" });
  await manager.closeStudio({ from: "2027-03-10", to: "2027-03-17", extendPasses: false });
  expect(await next()).toMatchObject({ date: "2027-03-24", time: "10:00" });
  await manager.setWorkingHours({ staffId: ida.staffId, week: [] });
  expect(await next()).toBeNull();
});

test("a group or archived service has no slots, and a range has at most 62 days", async () => {
  const { manager, service, timesFor, wish } = await openSalon();
  await expect(timesFor(service.id)).rejects.toMatchObject({ code: "service_is_for_groups" });
  await expect(timesFor(wish.serviceId, { to: "2027-05-04" })).rejects.toMatchObject({ status: 400 });
  await manager.updateService({ serviceId: wish.serviceId, archived: true });
  await expect(timesFor(wish.serviceId)).rejects.toMatchObject({ code: "service_archived" });
});

test("twenty clients at once, over two processes, never overlap, and each loser hears the nearest times", async () => {
  const second = await startServerProcess(server.databaseUrl);
  onTestFinished(() => second.stop());
  const { addClient, manager, wish } = await openSalon();
  const clients = await Promise.all(Array.from({ length: 20 }, (_, number) => addClient(`Client ${number}`)));
  // The first two clash only through clean-up time, which no database constraint guards.
  const times = ["15:00", "16:00", "15:15", "15:30", "15:45"];

  for (const day of ["2027-03-10", "2027-03-17", "2027-03-24"]) {
    const outcomes = await Promise.allSettled(
      clients.map((client, number) =>
        client
          .with({ url: number % 2 ? second.url : server.url })
          .bookAppointment({ ...wish, date: day, time: times[number % times.length] }),
      ),
    );
    const refusals = outcomes.flatMap(({ reason }) => reason ?? []);
    expect(refusals.map(({ code }) => code)).toEqual(Array(19).fill("time_not_free"));
    expect((await manager.listSessions({ from: day, to: day })).items).toHaveLength(1);

    const [stillFree] = (await manager.listSlots({ ...wish, from: day, to: day })).items;
    for (const { details } of refusals) {
      expect(details.nearest.filter(({ time }) => stillFree.times.includes(time))).toHaveLength(3);
    }
  }
});
