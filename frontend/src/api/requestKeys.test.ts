import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { unreachable } from "./failure";
import { requestKeys } from "./requestKeys";

const keysOf = (path, topics) => requestKeys({ method: "POST", path, topics }, randomUUID);
const attended = { bookingId: "one", status: "attended" };

function lostMark() {
  const mark = keysOf("/mark", ["bookings", "passes"]);
  const lost = mark(attended);
  lost.end(unreachable);
  return { mark, lostKey: lost.idempotencyKey };
}

test("a retry keeps its key until it is answered", () => {
  const { mark, lostKey } = lostMark();
  const retry = mark(attended);
  expect(retry.idempotencyKey).toBe(lostKey);
  retry.end({ kind: "refused", message: "No" });
  expect(mark(attended).idempotencyKey).not.toBe(lostKey);
});

test("after an undo, on this screen or another, the same request gets a new key", () => {
  const { mark, lostKey } = lostMark();
  keysOf("/undo", ["bookings"])({ ...attended, status: "confirmed" }).end(undefined);
  expect(mark(attended).idempotencyKey).not.toBe(lostKey);
});

test("earlier, failed and unrelated writes leave a retry its key", () => {
  const slowEarlier = keysOf("/undo", ["bookings"])({});
  const { mark, lostKey } = lostMark();
  slowEarlier.end(undefined);
  mark({ ...attended, status: "noshow" }).end(unreachable);
  keysOf("/reply", ["inbox"])({}).end(undefined);
  expect(mark(attended).idempotencyKey).toBe(lostKey);
});

test("a saved write retires the earlier keys of its route, even one without topics", () => {
  const adjust = keysOf("/adjust", []);
  const lost = adjust({ order: "day first" });
  lost.end(unreachable);
  adjust({ order: "month first" }).end(undefined);
  expect(adjust({ order: "day first" }).idempotencyKey).not.toBe(lost.idempotencyKey);
});
