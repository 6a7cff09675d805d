import { expect } from "../support/browserTest";
import { button, sheet, tap } from "../support/screen";
import { screensOf } from "./sweep/declaredScreens";
import { Inspector } from "./sweep/Inspector";
import { test, tourTimeout } from "./sweep/sweepTest";

/** For each screen, how the buttons that open its sheets begin. */
const openers = {
  manager: {
    Schedule: [".*choose a date"],
    SessionDetail: ["Book", "Take €", "Александра", "Cancel class"],
    Clients: ["Add client"],
    ClientCard: ["Edit card", "Sell pass", "Merge a duplicate"],
    PassDetail: ["Freeze", "Extend", "Adjust visits", "Refund"],
    PassTypes: ["Add pass"],
    Payment: ["Refund", "Void"],
    PayStatement: ["Add payout", "Set rate", "Add a line"],
    Team: ["Invite"],
    TeamMember: ["Edit"],
    WorkingHours: ["Monday", "Add time off"],
    Requests: ["Reject"],
    Photos: ["Photo 2"],
    Bots: ["Connect VK"],
    Import: ["Paste rows"],
    Settings: ["Edit"],
  },
  client: {
    Book: ["Pilates, 18:30"],
    BookingDetail: ["Move booking", "Rest of the series"],
    Family: ["Add a child"],
  },
};

test.describe.configure({ timeout: tourTimeout });

for (const [role, byScreen] of Object.entries(openers)) {
  test(`a ${role}'s sheets fit the smallest phone`, async ({ studio, open }) => {
    const page = await open(studio.people[role]);
    const inspector = new Inspector(page, { label: role, field: studio.field, widths: [320], axeAt: 320 });
    const screens = screensOf(role, studio.records[role]);
    for (const [name, labels] of Object.entries(byScreen)) {
      await inspector.goTo(screens.find((screen) => screen.name === name).address);
      for (const label of labels) {
        await button(page, new RegExp(`^${label}`))
          .first()
          .click();
        await expect(button(sheet(page), "Close")).toBeInViewport();
        await inspector.waitForData();
        await inspector.inspect(`${name}, ${await sheet(page).getByRole("heading").first().innerText()}`);
        await tap(sheet(page), "Close");
      }
    }
  });
}
