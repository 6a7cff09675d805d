import { expect, test } from "vitest";
import { uniqueEmail } from "../../../test/support/driver";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";
import { standardQuotas } from "../platform/quotas";
import { issueCode } from "./codes";
import { issueToken } from "./issueToken";

const server = testServer({ quotas: standardQuotas });

async function newCode(email) {
  await server.visitor.sendCode({ email });
  return server.codeFor(email);
}
const verify = (email, code) => server.visitor.send("verifyCode", { email, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

test("an address is trimmed and compared without case, and a code works once", async () => {
  const email = uniqueEmail();
  const code = await newCode(email);
  const { user } = await server.visitor.verifyCode({ email: ` ${email.toUpperCase()} `, code });
  expect(user).toMatchObject({ email, name: "", memberships: [] });
  expect((await verify(email, code)).status).toBe(401);
});

test("the replies are the same with and without an account", async () => {
  const { email: known } = await server.signIn("Clara Brandt");
  const repliesFor = async (email) => {
    const sent = await server.visitor.sendCode({ email });
    const code = wrong(await server.codeFor(email));
    return [
      sent,
      await server.visitor.verifyCode({ email, code }).catch((error) => [error.status, error.message]),
    ];
  };
  expect(await repliesFor(known)).toEqual(await repliesFor(uniqueEmail()));
});

test("a code keeps its leading zero, and is not stored as it was sent", async () => {
  const email = uniqueEmail();
  let code = "";
  while (!(code && Number(code) < 100_000)) {
    await issueCode(server.runtime, email, async (issued) => void (code = issued));
  }
  const { rows } = await server.runtime.pool.query("select * from sign_in_codes where subject = $1", [email]);
  expect(rows.flatMap(Object.values)).not.toContain(code);
  expect(code).toMatch(/^0\d{5}$/);
  expect((await verify(email, code)).status).toBe(200);
});

test("the two newest codes work, and success ends both", async () => {
  const email = uniqueEmail();
  const [first, second, third] = [await newCode(email), await newCode(email), await newCode(email)];
  expect((await verify(email, first)).status).toBe(401);
  expect((await verify(email, second)).status).toBe(200);
  expect((await verify(email, third)).status).toBe(401);
});

test("a code expires after 10 minutes", async () => {
  const email = uniqueEmail();
  const code = await newCode(email);
  await server.setNow("2027-03-01 09:10");
  expect((await verify(email, code)).status).toBe(401);
});

test("five failures, across resends, lock one address for 10 minutes", async () => {
  const email = uniqueEmail();
  for (let failure = 1; failure < 5; failure++) {
    expect((await verify(email, wrong(await newCode(email)))).status).toBe(401);
  }
  const code = await newCode(email);
  const fifth = await verify(email, wrong(code));
  expect([fifth.status, (await fifth.json()).message]).toEqual([401, expect.stringContaining("10 minutes")]);
  const locked = await verify(email, code);
  expect([locked.status, locked.headers.get("Retry-After")]).toEqual([429, "600"]);

  const neighbour = uniqueEmail();
  expect((await verify(neighbour, await newCode(neighbour))).status).toBe(200);
  await server.setNow("2027-03-01 09:10");
  expect((await verify(email, await newCode(email))).status).toBe(200);
});

test("parallel guesses get no extra tries", async () => {
  const email = uniqueEmail();
  const code = await newCode(email);
  const answers = await Promise.all(Array.from({ length: 20 }, () => verify(email, wrong(code))));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(5);
});

test("the eleventh code in 10 minutes is refused, with the limit named", async () => {
  const email = uniqueEmail();
  for (let sent = 0; sent < 10; sent++) await newCode(email);
  await expect(newCode(email)).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining("10 codes"),
  });
});

test("signing out ends the token and its socket", async () => {
  const person = await server.signIn("Clara Brandt");
  const { closed } = await openSocket(person);
  await person.signOut();
  expect(await closed).toBe(4401);
  await expect(person.getMe()).rejects.toMatchObject({ status: 401 });
});

test("the API refuses a website's cookie", async () => {
  const person = await server.signIn("Clara Brandt");
  const token = await issueToken(server.runtime, person.userId, { kind: "site" });
  await expect(person.with({ token }).getMe()).rejects.toMatchObject({ status: 401 });
});

test("a frame past 256 KB closes the socket, and leaves the sign-in alone", async () => {
  const person = await server.signIn("Clara Brandt");
  const { socket, closed } = await openSocket(person);
  socket.send("x".repeat(256 * 1024 + 1));
  expect(await closed).toBe(1009);
  expect((await person.getMe()).id).toBe(person.userId);
});
