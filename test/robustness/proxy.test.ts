import { expect, onTestFinished, test } from "vitest";
import { standardQuotas } from "../../backend/src/platform/quotas";
import { startWithStandIns } from "../../dev/startWithStandIns";
import { uniqueEmail } from "../support/driver";
import { testServer } from "../support/testServer";

const quotas = { ...standardQuotas, codesPerNetwork: { ...standardQuotas.codesPerNetwork, points: 1 } };
const server = testServer({ quotas });

async function askForCode(url, forwardedFor) {
  const body = JSON.stringify({ email: uniqueEmail() });
  return (
    await fetch(`${url}/auth/code`, { method: "POST", headers: { "X-Forwarded-For": forwardedFor }, body })
  ).status;
}

test("with no proxy in front, a forwarded address is not believed", async () => {
  expect([await askForCode(server.url, "192.0.2.1"), await askForCode(server.url, "192.0.2.2")]).toEqual([
    200, 429,
  ]);
});

test("behind one proxy, limits count the address that the proxy saw, and not what the caller put before it", async () => {
  const { url, stop } = await startWithStandIns({
    settings: { databaseUrl: server.databaseUrl, trustProxy: 1 },
    providers: { quotas },
  });
  onTestFinished(stop);
  expect([await askForCode(url, "192.0.2.1"), await askForCode(url, "192.0.2.2")]).toEqual([200, 200]);
  expect(await askForCode(url, "192.0.2.3, 192.0.2.1")).toBe(429);
});
