import { expect, onTestFinished, test } from "vitest";
import { startServerProcess } from "../../../test/support/serverProcess";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("50 simultaneous bookings for 10 places, over two server processes, give exactly 10", async () => {
  const second = await startServerProcess(server.databaseUrl);
  onTestFinished(() => second.stop());
  const studio = await server.openStudio();
  const clients = await Promise.all(
    Array.from({ length: 50 }, (_, number) => studio.addClient(`Client ${number}`)),
  );
  // Only the last place is contested, so one round could pass by luck.
  const rounds = await studio.addSessions({ repeat: { rule: "daily", until: "2027-03-08" } });

  for (const { id: sessionId } of rounds) {
    const answers = await Promise.all(
      clients.map((client, number) =>
        client.with({ url: number % 2 ? second.url : server.url }).send("bookSession", { sessionId }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(40).fill(409),
    ]);
  }
  const { items } = await studio.manager.listSessions({ from: "2027-03-03", to: "2027-03-08" });
  expect(items.map(({ freePlaces }) => freePlaces)).toEqual([0, 0, 0, 0, 0, 0]);
});
