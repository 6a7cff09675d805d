import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });
export const tap = (scope: Scope, name: string | RegExp) => button(scope, name).click();
export const choose = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("radio", { name, exact: true }).click();
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
/** Screens underneath stay in the page, so only what is visible counts. */
export const shown = (scope: Scope, text: string | RegExp) => scope.getByText(text).filter({ visible: true });
export const see = (scope: Scope, text: string | RegExp) => expect(shown(scope, text).first()).toBeVisible();
export const sheet = (page: Page) => page.getByTestId("sheet").last();
export const agree = (page: Page, label: string | RegExp) => tap(page.getByTestId("confirm-dialog"), label);
export const openFromMenu = (page: Page, label: string) => tap(page.getByRole("navigation"), label);

/** What axe finds against WCAG AA. */
export async function accessibilityFlaws(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export async function expectAccessible(page: Page) {
  expect(await accessibilityFlaws(page)).toEqual([]);
}
