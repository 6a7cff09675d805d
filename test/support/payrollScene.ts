import type { Driver } from "./driver";

/** A studio with a trainer, seven cards, and short ways to give the trainer work and pay. */
export async function payrollScene(server: Driver) {
  const studio = await server.openStudio();
  const { manager } = studio;
  const trainer = await studio.addStaff("Tomas Novak");
  const { staffId } = trainer;
  const cards = await Promise.all(
    [..."ABCDEFG"].map((letter) => manager.createClient({ name: `Client ${letter}` })),
  );

  async function teach(date: string, { visitors = 1, status = "attended", ...details } = {}) {
    const { id: sessionId } = await studio.addSession({ trainerId: staffId, date, ...details });
    const bookingIds = [];
    for (const card of cards.slice(0, visitors)) {
      const { id: bookingId } = await manager.bookSession({ sessionId, clientId: card.id });
      await manager.updateBooking({ bookingId, status });
      bookingIds.push(bookingId);
    }
    return { sessionId, bookingIds };
  }

  return {
    ...studio,
    trainer,
    staffId,
    cards,
    teach,
    setRate: (rateType, rate, from = "2027-01-01") => manager.addRate({ staffId, rateType, rate, from }),
    payOut: (month, amount) => manager.addPayout({ staffId, month, amount }),
    payFor: async (month) =>
      (await manager.listPayroll({ month })).items.find((pay) => pay.staffId === staffId),
  };
}
