import { expect, test, type Page, type Request } from "@playwright/test";
import { accessibilityFlaws } from "../../support/screen";
import { layoutFlaws } from "./layoutFlaws";

const heights = { 320: 640, 390: 844, 768: 1024, 1280: 800 };
const everyWidth = Object.keys(heights).map(Number);
const mostLooks = 10;
const rawValues =
  /[\da-f]{8}-[\da-f]{4}-[\da-f]{4}|\b\d{4}-\d\d-\d\d|\b(undefined|null|NaN)\b|\[object|Invalid date/g;

interface Checks {
  /** Tells this tour's pictures and findings from the others'. */
  label: string;
  field: string;
  widths?: number[];
  /** Axe is slow, so it runs at one width. */
  axeAt?: number;
}

/** Runs in the browser. Resolves once all is drawn, and nothing has changed for three frames. */
async function comeToRest() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  await document.fonts.ready;
  while (quietFrames++ < 3 || document.querySelector("[data-testid=deferred]")) {
    await new Promise(requestAnimationFrame);
    // The test clock fakes animation frames, whereas an observer waits for a real one.
    await new Promise((resolve) => {
      const frame = new ResizeObserver(() => resolve(frame.disconnect()));
      frame.observe(document.body);
    });
  }
  observer.disconnect();
}

/** Looks over whatever a page shows. Findings fail the test at its end, so that one run lists them all. */
export class Inspector {
  private readonly underway = new Set<Request>();
  private readonly widths: number[];

  constructor(
    readonly page: Page,
    private readonly checks: Checks,
  ) {
    this.widths = [...(checks.widths ?? everyWidth)];
    page.on("request", (request) => request.resourceType() === "xhr" && this.underway.add(request));
    page.on("requestfinished", (request) => this.underway.delete(request));
    page.on("requestfailed", (request) => this.underway.delete(request));
  }

  get spinners() {
    return this.page.getByLabel("Loading", { exact: true }).filter({ visible: true });
  }

  /** Moves within the running app, as the browser's Forward button does. */
  async goTo(address: string) {
    await this.page.locator("[role=main]:visible").waitFor();
    await this.page.evaluate((path) => {
      history.pushState(null, "", path);
      dispatchEvent(new PopStateEvent("popstate"));
    }, address);
    await this.page.evaluate(comeToRest);
  }

  async waitForData() {
    const countUnderway = () => this.page.evaluate(comeToRest).then(() => this.underway.size);
    await expect.poll(countUnderway, { intervals: [0] }).toBe(0);
  }

  async inspect(name: string) {
    const findings = [];
    // Each screen starts at the width where the last one ended, which saves a resize.
    for (const width of this.widths.reverse()) {
      await this.page.setViewportSize({ width, height: heights[width] });
      await this.page.evaluate(comeToRest);
      findings.push(...(await this.flawsAt(width)).map((flaw) => `at ${width}: ${flaw}`));
      await this.savePicture(`${name}-${width}`);
    }
    expect.soft([...new Set(findings)], `${this.checks.label}: ${name}`).toEqual([]);
  }

  private async flawsAt(width: number) {
    return [
      ...(await this.lastingLayoutFlaws()),
      ...(await this.wordingFlaws()),
      ...(width === this.checks.axeAt ? await accessibilityFlaws(this.page) : []),
    ];
  }

  /** A part that measures itself follows a resize some frames later, and on a busy machine after a pause. */
  private async lastingLayoutFlaws() {
    let flaws = await this.page.evaluate(layoutFlaws);
    for (let look = 1; flaws.length > 0 && look < mostLooks; look++) {
      await this.page.evaluate(comeToRest);
      flaws = await this.page.evaluate(layoutFlaws);
    }
    return flaws;
  }

  /** What is spoken counts as much as what is written. */
  private async wordingFlaws() {
    const text = await this.page.evaluate(() => {
      const labelled = [...document.querySelectorAll("[aria-label], [placeholder]")];
      const labels = labelled
        .filter((element) => element.checkVisibility())
        .flatMap((element) => [element.ariaLabel, element.getAttribute("placeholder")]);
      return [document.title, document.body.innerText, ...labels].join("\n");
    });
    const sportWords = this.checks.field === "sport" ? [] : text.matchAll(/.*\btrainers?\b(?!@).*/gi);
    return [...text.matchAll(rawValues), ...sportWords].map(([words]) => `it says “${words}”`);
  }

  /** With `SWEEP_PICTURES=1`, every look is also kept in `test-results`, for a person to judge. */
  private async savePicture(name: string) {
    if (!process.env.SWEEP_PICTURES) return;
    const path = test.info().outputPath(`${this.checks.label}-${name}.png`.replaceAll(/[\s,/]+/g, "-"));
    await this.page.screenshot({ path, fullPage: true });
  }
}
