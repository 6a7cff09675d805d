import { issueToken } from "../../backend/src/auth/issueToken";

/** A studio in which the client is booked into the trainer's session, and a second studio. */
export async function buildScene(server, neighbour = server.openStudio()) {
  const [studio, otherStudio] = await Promise.all([server.openStudio(), neighbour]);
  const [trainer, client] = await Promise.all([
    studio.addStaff("Tomas Novak"),
    studio.addClient("Clara Brandt"),
  ]);
  const session = await studio.addSession({ trainerId: trainer.staffId });
  const booking = await client.bookSession({ sessionId: session.id });
  const botToken = await issueToken(server.runtime, client.userId, { kind: "bot", studioId: studio.id });
  const callers = {
    stranger: server.visitor.with({ studioId: studio.id }),
    client,
    trainer,
    manager: studio.manager,
    outsider: otherStudio.manager.with({ studioId: studio.id }),
    bot: client.with({ token: botToken }),
  };
  return { server, studio, otherStudio, manager: studio.manager, trainer, client, session, booking, callers };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;
