import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { unreachable } from "./failure";
import { requestKeys } from "./requestKeys";

const attended = { bookingId: "one", status: "attended" };

function lostMark() {
  const mark = requestKeys(["bookings", "passes"], randomUUID);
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
  requestKeys(["bookings"], randomUUID)({ ...attended, status: "confirmed" }).end(undefined);
  expect(mark(attended).idempotencyKey).not.toBe(lostKey);
});

test("earlier, failed and unrelated writes leave a retry its key", () => {
  const slowEarlier = requestKeys(["bookings"], randomUUID)({});
  const { mark, lostKey } = lostMark();
  slowEarlier.end(undefined);
  mark({ ...attended, status: "noshow" }).end(unreachable);
  requestKeys(["inbox"], randomUUID)({}).end(undefined);
  expect(mark(attended).idempotencyKey).toBe(lostKey);
});
