import { expect, test } from "vitest";
import { testServer } from "../../../../test/support/testServer";

const server = testServer();

const requests = {
  read: (person) => person.listTeam(),
  write: (person) => person.createPassType({ name: "Ten", visits: 10, validDays: 90, price: 9000 }),
};

// Changed by SQL, as another process would change them: this one hears of nothing.
test.each(["read", "write"])("the very next %s sees a changed seat or an ended sign-in", async (kind) => {
  const studio = await server.openStudio();
  const person = await studio.addStaff("Tomas Novak");
  async function statusAfter(change) {
    await server.runtime.pool.query(`${change} where user_id = $1`, [person.userId]);
    return requests[kind](person).then(
      () => 200,
      ({ status }) => status,
    );
  }

  expect(await statusAfter("update staff set role = 'manager'")).toBe(200);
  expect(await statusAfter("update staff set role = 'trainer'")).toBe(403);
  expect(await statusAfter("update staff set role = 'manager'")).toBe(200);
  expect(await statusAfter("update staff set removed_at = created_at")).toBe(403);
  expect(await statusAfter("update staff set removed_at = null")).toBe(200);
  expect(await statusAfter("delete from sign_ins")).toBe(401);
  expect((await studio.manager.listPassTypes()).items).toHaveLength(kind === "write" ? 3 : 0);
});

test("the very next request sees a changed studio or account", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: sessionId } = await studio.addSession();
  await server.runtime.pool.query("update studios set cancel_hours = 3 where id = $1", [studio.id]);
  expect((await manager.getStudio()).cancelHours).toBe(3);

  await server.runtime.pool.query("update users set name = 'Ida Berg' where id = $1", [manager.userId]);
  const { clientId } = await manager.with({ as: "client" }).bookSession({ sessionId });
  expect((await manager.getClient({ clientId })).name).toBe("Ida Berg");
});
