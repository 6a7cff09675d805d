import { expect } from "@playwright/test";
import { button } from "../../support/screen";
import type { Inspector } from "./Inspector";

/** Opens each screen, waits for its data and inspects it. */
export async function tourApp(inspector: Inspector, screens) {
  const { page } = inspector;
  for (const { name, address, role } of screens) {
    expect(address, `the address of ${name}: give its parameter a value in fullStudio.ts`).not.toBeNull();
    await inspector.goTo(address);
    await inspector.waitForData();
    // A notice's link passes on to its subject.
    if (name !== "NoticeLink") expect(new URL(page.url()).pathname).toBe(address);
    // Staff are given a client's booking, which is not theirs to open.
    const refusals = name === "BookingDetail" && role !== "client" ? 1 : 0;
    expect.soft(await button(page, /^(Retry|Go back)$/).count(), `failures on ${name}`).toBe(refusals);
    await inspector.inspect(name);
  }
}
