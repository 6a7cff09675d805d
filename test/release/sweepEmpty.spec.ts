import { uniqueEmail } from "../support/driver";
import { field, see, tap } from "../support/screen";
import { screensOf } from "./sweep/declaredScreens";
import { Inspector } from "./sweep/Inspector";
import { test, tourTimeout } from "./sweep/sweepTest";
import { tourApp } from "./sweep/tourApp";
import { tourPublicPages } from "./sweep/tourWebsite";

const checks = { field: "beauty", widths: [320, 1280] };
const screensWithoutRecords = (role) => screensOf(role, {}).filter(({ address }) => address);
const newcomers = {
  manager: (studio) => studio.manager,
  trainer: (studio) => studio.addStaff("Tomas Novak"),
  client: (studio) => studio.addClient("Clara Brandt"),
};

// The usual test address is a UUID, which would be taken for a raw id.
let salons = 0;
const openSalon = (server) => server.openStudio({ field: checks.field, slug: `salon-${++salons}` });

test.describe.configure({ timeout: tourTimeout });

for (const [role, join] of Object.entries(newcomers)) {
  test(`every screen of a ${role} in a new studio`, async ({ server, open }) => {
    const page = await open(await join(await openSalon(server)));
    await tourApp(new Inspector(page, { ...checks, label: role }), screensWithoutRecords(role));
  });
}

test("the website of a new studio", async ({ server, open }) => {
  const { slug } = await openSalon(server);
  const page = await open(null, `/s/${slug}`);
  await tourPublicPages(new Inspector(page, { ...checks, label: "website", axeAt: 320 }), slug);
});

test("the screens before the first studio", async ({ server, open }) => {
  const email = uniqueEmail();
  const page = await open(null);
  const inspector = new Inspector(page, { label: "newcomer", field: "sport", axeAt: 390 });
  await field(page, "E-mail").fill(email);
  await inspector.inspect("SignIn");
  await tap(page, "Send me a code");
  await see(page, "Check your e-mail");
  await inspector.inspect("Code");
  await field(page, "6-digit code").fill(await server.codeFor(email));
  await tap(page, "Sign in");
  await field(page, "Your name").fill("Алёна Королёва");
  await inspector.inspect("Name");
  await tap(page, "Continue");
  await see(page, "No studio yet");
  await inspector.inspect("NoStudio");
});
