import { expect, type Page } from "@playwright/test";

export const storedIn = (page: Page) => page.evaluate(() => Object.entries(localStorage).flat().join("\n"));

/** Waits until the app has saved the text for use offline. */
export const expectSaved = (page: Page, text: string) =>
  expect.poll(async () => (await storedIn(page)).includes(text), `${text} is saved`).toBe(true);
