import { expect, test } from "vitest";
import { readSettings } from "./settings";

const complete = {
  DATABASE_URL: "postgres://localhost/studiolo",
  PUBLIC_URL: "http://localhost:4000/",
  SMTP_URL: "smtp://localhost:2525",
  MAIL_FROM: "Studiolo <hello@example.com>",
  SECRET_KEY: "k".repeat(32),
};

test("fills in the defaults", () => {
  expect(readSettings(complete)).toMatchObject({
    port: 4000,
    trustProxy: 0,
    publicUrl: "http://localhost:4000",
  });
});

test.each([
  [{ DATABASE_URL: undefined }, "DATABASE_URL"],
  [{ SECRET_KEY: "short" }, "SECRET_KEY"],
  [{ PORT: "http" }, "PORT"],
  [{ LISTEN_ADDRESS: "example.com" }, "LISTEN_ADDRESS"],
  [{ PUBLIC_URL: "example.com" }, "PUBLIC_URL"],
  [{ PUBLIC_URL: "https://example.com" }, "TRUST_PROXY"],
  [{ SMTP_URL: "" }, "SMTP_URL"],
])("%j stops the start and names %s", (change, variable) => {
  expect(() => readSettings({ ...complete, ...change })).toThrow(`Set ${variable} to `);
});
