import express, { Router } from "express";

/** Every test starts on Monday 1 March 2027, at 09:00 in Berlin. */
export const testStart = "2027-03-01T08:00:00.000Z";

/** A clock that stands still until `PUT /test/clock` moves it. */
export function testClock() {
  let now = testStart;
  const routes = Router().put("/test/clock", express.text(), (request, response) => {
    now = request.body;
    response.end();
  });
  return { clock: { now: () => now }, routes };
}
