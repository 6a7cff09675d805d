import type { Driver } from "./driver";

type Studio = Awaited<ReturnType<Driver["openStudio"]>>;

/** Sells a pass of a new type for 48.00, paid in full unless `sale` says otherwise. */
export async function sellPass({ manager }: Studio, clientId: string, visits = 8, sale = {}) {
  const type = await manager.createPassType({
    name: `${visits}-visit pass`,
    visits,
    validDays: 30,
    price: 4800,
  });
  return manager.sellPass({ clientId, typeId: type.id, payment: { method: "cash", amount: 4800 }, ...sale });
}

/** Makes a card with no account, and books it. */
export async function bookNewCard({ manager }: Studio, sessionId: string, name: string, details = {}) {
  const card = await manager.createClient({ name, ...details });
  return manager.bookSession({ sessionId, clientId: card.id });
}

/** Books the card into a new session, and marks it attended. */
export async function attend(studio: Studio, clientId: string, session = {}) {
  const { id: sessionId } = await studio.addSession(session);
  const booking = await studio.manager.bookSession({ sessionId, clientId });
  return studio.manager.updateBooking({ bookingId: booking.id, status: "attended" });
}

export async function invitationSecret({ manager }: Studio, clientId: string) {
  return (await manager.inviteClient({ clientId })).url.split("/").at(-1);
}
