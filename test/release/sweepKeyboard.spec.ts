import type { Locator } from "@playwright/test";
import { expect, test } from "../support/browserTest";
import { uniqueEmail } from "../support/driver";
import { bookNewCard } from "../support/frontDesk";
import { button, field, see, sheet } from "../support/screen";

const mostTabs = 150;
const radio = (scope, name) => scope.getByRole("radio", { name, exact: true });

/** Runs in the browser. A text box shows its focus by its caret. */
function focusOf(element: Element) {
  if (element !== document.activeElement) return "elsewhere";
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const hasRing = outlineStyle !== "none" && outlineWidth !== "0px";
  return hasRing || element.matches("input, textarea") ? "visible" : "invisible";
}

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < mostTabs && (await control.evaluate(focusOf)) === "elsewhere"; tabs++) {
    await control.page().keyboard.press("Tab");
  }
  expect(await control.evaluate(focusOf), `the focus of ${control}`).toBe("visible");
}

async function press(control: Locator, key: "Enter" | "Space") {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(control: Locator, text: string) {
  await tabTo(control);
  await control.page().keyboard.type(text);
}

for (const width of [390, 1280]) {
  const options = { viewport: { width, height: 800 } };

  test.describe(`by keyboard alone at ${width}`, () => {
    test("a newcomer signs in", async ({ server, open }) => {
      const email = uniqueEmail();
      const page = await open(null, "/app/", options);
      await type(field(page, "E-mail"), `${email}\n`);
      await see(page, "Check your e-mail");
      await type(field(page, "6-digit code"), `${await server.codeFor(email)}\n`);
      await type(field(page, "Your name"), "Ida Roth");
      await press(button(page, "Continue"), "Enter");
      await see(page, "No studio yet");
    });

    test("a manager creates a session and flips a switch", async ({ server, open }) => {
      const { manager } = await server.openStudio();
      const page = await open(manager, "/app/", options);
      await press(button(page.getByRole("navigation"), "Schedule"), "Enter");
      await press(button(page, "New class"), "Enter");
      await press(button(page, /^Service,/), "Space");
      await press(radio(page, "Yoga"), "Space");
      await expect(button(page, "Service, Yoga")).toBeVisible();
      await press(button(page, /^Create .*class$/), "Space");
      await see(page.getByTestId("session-tile"), "Yoga");

      await page.goto("/app/studio");
      const toggle = page.getByRole("switch").first();
      const wasOn = await toggle.isChecked();
      await press(toggle, "Space");
      await expect(toggle).toBeChecked({ checked: !wasOn });
    });

    test("a client books", async ({ server, open }) => {
      const studio = await server.openStudio();
      const { id: sessionId } = await studio.addSession();
      const page = await open(await studio.addClient("Clara Brandt"), "/app/", options);
      await press(button(page.getByRole("navigation"), "Book"), "Enter");
      await press(button(page, /^Yoga, 19:00/), "Enter");
      await press(button(sheet(page), /^Book/).last(), "Enter");
      await expect
        .poll(async () => (await studio.manager.getSession({ sessionId })).bookings)
        .toHaveLength(1);
    });

    test("a manager marks attendance and takes payment", async ({ server, open }) => {
      const studio = await server.openStudio();
      const session = await studio.addSession({ date: "2027-03-01", time: "09:15" });
      await bookNewCard(studio, session.id, "Ben Roth");
      const page = await open(studio.manager, "/app/", options);
      await press(button(page, /^Yoga, 09:15/), "Enter");
      await press(radio(page, "Attended: Ben Roth"), "Space");
      await expect(radio(page, "Attended: Ben Roth")).toBeChecked();
      await press(button(page, "Take €8.00 from Ben Roth"), "Enter");
      await press(radio(sheet(page), "Card"), "Space");
      await press(button(sheet(page), "Take €8.00"), "Enter");
      await see(page.getByTestId("register-row"), /^Paid/);
      expect((await studio.manager.getRevenue()).recent).toMatchObject([{ amount: 800, method: "card" }]);
    });
  });
}
