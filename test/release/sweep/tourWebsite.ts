import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";

import { uniqueEmail } from "../../support/driver";
import { field, see, tap } from "../../support/screen";
import { linkIn } from "../../support/siteVisitor";
import type { Inspector } from "./Inspector";

const router = readFileSync("backend/src/site/siteRouter.ts", "utf8");
const declaredPages = [...router.matchAll(/\.get\("([^".]+)"/g)].map(([, path]) => path);

async function tourBooking(inspector: Inspector, server, home: string) {
  const { page } = inspector;
  const email = uniqueEmail();
  await page.goto(await page.locator(`a[href^="${home}/book/"]`).last().getAttribute("href"));
  await inspector.inspect("booking form");
  await field(page, "Your name").fill("Пелагея Северова");
  await field(page, "E-mail").fill(email);
  await tap(page, "Send me a code");
  await see(page, "Check your e-mail");
  await page.waitForLoadState();
  await inspector.inspect("code");
  await field(page, "6-digit code").fill(await server.codeFor(email));
  await page.keyboard.press("Enter");
  await page.waitForURL(/\/booking\//);
  await inspector.inspect("booking");
  await page.goto(`${home}/bookings`);
  await inspector.inspect("own bookings");
}

async function tourEnquiry(inspector: Inspector, server, home: string, manager) {
  const { page } = inspector;
  const email = uniqueEmail();
  await page.goto(`${home}/enquiry`);
  await field(page, "Your name").fill("Ida Roth");
  await field(page, "Message").fill("Is there parking?");
  await tap(page, "Send message");
  await see(page, "Give an e-mail or a phone");
  await page.waitForLoadState();
  await inspector.inspect("refused enquiry");
  await field(page, "E-mail").fill(email);
  await tap(page, "Send message");
  await page.waitForURL(/\/enquiry\/sent/);
  await inspector.inspect("sent enquiry");

  const [{ id: conversationId }] = (await manager.listConversations()).items;
  await manager.replyInThread({ conversationId, text: "Yes, in the yard." });
  await expect.poll(() => server.mailTo(email)).toHaveLength(1);
  await page.goto(linkIn((await server.mailTo(email))[0]));
  await inspector.inspect("thread");
}

export async function tourPublicPages(inspector: Inspector, slug: string) {
  for (const path of ["", "/photos", "/reviews", "/enquiry", "/bookings", "/missing", "/book"]) {
    await inspector.page.goto(`/s/${slug}${path}`);
    await inspector.inspect(path.slice(1) || "front");
  }
}

/** Inspects every page of a full studio's website, booking and enquiring on the way. */
export async function tourWebsite(inspector: Inspector, server, { slug, people: { manager } }) {
  const { page } = inspector;
  const home = `/s/${slug}`;
  const visited = [];
  page.on("framenavigated", () => visited.push(new URL(page.url()).pathname.slice(home.length) || "/"));

  await tourEnquiry(inspector, server, home, manager);
  await tourPublicPages(inspector, slug);
  const appointment = (await manager.listServices()).items.find(({ kind }) => kind === "appointment");
  if (appointment) {
    await page.goto(`${home}/times?serviceId=${appointment.id}&date=2027-03-22`);
    await inspector.inspect("times");
  }
  await tourBooking(inspector, server, home);

  const isVisited = (path) => visited.some((seen) => seen.match(`^${path.replaceAll(/:\w+/g, "[^/]+")}$`));
  expect(
    declaredPages.filter((path) => !isVisited(path)),
    "pages that the tour left out",
  ).toEqual(appointment ? [] : ["/times"]);
}
