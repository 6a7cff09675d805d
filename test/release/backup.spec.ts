import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { scratchDatabase } from "../../dev/databases";
import { startLocalSmtp } from "../../dev/localSmtp";
import { startProductionServer } from "../../dev/productionServer";
import { expect, test } from "../support/browserTest";

const smallPicture = new URL("../../frontend/assets/favicon.png", import.meta.url);

test("a dump, restored into an empty database, gives the same answers", async ({ server }) => {
  const { manager, addSession, addClient } = await server.openStudio();
  const client = await addClient("Žofie Černá");
  const { id: sessionId } = await addSession();
  const { id: typeId } = await manager.createPassType({
    name: "Ten",
    visits: 10,
    validDays: 30,
    price: 9000,
  });
  await manager.sellPass({ clientId: client.clientId, typeId, payment: { method: "cash", amount: 5000 } });
  await manager.updateBooking({
    bookingId: (await client.bookSession({ sessionId })).id,
    status: "attended",
  });
  const photo = await manager.addPhoto({ file: new File([readFileSync(smallPicture)], "room.png") });

  const [restored, smtp] = await Promise.all([scratchDatabase("restored"), startLocalSmtp()]);
  const dump = test.info().outputPath("studiolo.dump");
  execFileSync("pg_dump", ["--format=custom", `--file=${dump}`, server.databaseUrl]);
  execFileSync("pg_restore", ["--no-owner", `--dbname=${restored.url}`, dump]);

  async function answersFrom(databaseUrl) {
    const { url, stop } = await startProductionServer(databaseUrl, smtp.url);
    const there = manager.with({ url });
    return Promise.all([
      there.getSession({ sessionId }),
      there.getClient({ clientId: client.clientId }),
      there.exportPayments(),
      fetch(url + new URL(photo.url).pathname).then(async (response) => [
        response.status,
        await response.text(),
      ]),
    ]).finally(stop);
  }

  const [before, after] = [await answersFrom(server.databaseUrl), await answersFrom(restored.url)];
  await Promise.all([restored.drop(), smtp.stop()]);
  expect(after).toEqual(before);
  expect(after[1]).toMatchObject({ debt: 4000, passes: [{ visitsLeft: 9 }] });
  expect(after[3][0]).toBe(200);
});
