import type { Driver, Person } from "./driver";

/** Yoga on Wednesday 3 March at 19:00 with one place, which Anna holds. */
export async function annaHoldsTheOnlyPlace(server: Driver, details = {}) {
  const studio = await server.openStudio();
  const [anna, ben, session] = await Promise.all([
    studio.addClient("Anna Adler"),
    studio.addClient("Ben Brandt"),
    studio.addSession({ capacity: 1, ...details }),
  ]);
  const sessionId = session.id;
  const { id: bookingId } = await anna.bookSession({ sessionId });
  return { studio, manager: studio.manager, anna, ben, session, sessionId, bookingId };
}

export async function noticesOf(person: Person, kind: string) {
  return (await person.listNotices()).items.filter((notice) => notice.kind === kind);
}

export async function upcomingOf(person: Person) {
  return (await person.listMyBookings({ when: "upcoming" })).items;
}

export async function freePlacesIn(person: Person, { id, date }) {
  const { items } = await person.listSessions({ from: date, to: date });
  return items.find((session) => session.id === id).freePlaces;
}
