import { expect, test } from "../support/browserTest";
import { uniqueEmail } from "../support/driver";
import { choose, expectAccessible, field, see, shown, tap } from "../support/screen";
import { linkIn } from "../support/siteVisitor";

const withoutScripts = { javaScriptEnabled: false };
const follow = (page, name) => page.getByRole("link", { name }).first().click();

test("a website booking with JavaScript off appears live in the staff app", async ({ server, open }) => {
  const studio = await server.openStudio();
  const session = await studio.addSession();
  const desk = await open(studio.manager, `/app/sessions/${session.id}`);
  await see(desk, "Yoga");

  const email = uniqueEmail();
  const site = await open(null, `/s/${studio.slug}`, withoutScripts);
  await follow(site, /19:00.*10 places left/);
  await see(site, "You can cancel for free before Wed 3 Mar, 07:00");
  await field(site, "Your name").fill("Jana Weber");
  await field(site, "E-mail").fill(email);
  await tap(site, "Send me a code");
  await see(site, "Check your e-mail");
  await field(site, "6-digit code").fill(await server.codeFor(email));
  await site.keyboard.press("Enter");
  await see(site, "Your place is held");
  await see(desk.getByTestId("register-row"), "Jana Weber");

  await follow(site, /^Book$/);
  await follow(site, /19:00.*9 places left/);
  await choose(site, "My child");
  await field(site, "Child’s name").fill("Mia Weber");
  await tap(site, "Confirm booking");
  await see(site, "For Mia Weber");
  await see(desk.getByTestId("register-row"), "Mia Weber");
});

test("the booking pages of a busy studio are accessible, and within 50 KB and 5 requests", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio({ name: "Žofie’s Yoga" });
  const repeat = { rule: "daily", until: "2027-03-09" };
  const hours = ["08:00", "10:00", "12:00", "14:00", "16:00", "18:00", "20:00"];
  const [[session]] = await Promise.all(hours.map((time) => studio.addSessions({ time, repeat })));
  for (const path of ["", "/book", `/book/${session.id}`]) {
    const site = await open(null, "/health", withoutScripts);
    const requests = [];
    site.on("request", (request) => requests.push(request));
    await site.goto(`/s/${studio.slug}${path}`);
    const sizes = await Promise.all(requests.map((request) => request.sizes()));
    expect(requests.length).toBeLessThanOrEqual(5);
    expect(
      sizes.reduce((sum, size) => sum + size.responseBodySize + size.responseHeadersSize, 0),
    ).toBeLessThan(50_000);
    await expectAccessible(await open(null, `/s/${studio.slug}${path}`));
  }
});

test("an enquiry is answered, and the e-mail arrives @extra", async ({ server, open }) => {
  const studio = await server.openStudio();
  const desk = await open(studio.manager, "/app/website");
  await tap(desk, /^Text and contacts/);
  await field(desk, "Headline").fill("Slow yoga by the canal");
  await tap(desk, "Save and publish");
  await see(desk, "Your website is updated");
  await tap(desk, "Back");
  await tap(desk.getByRole("navigation"), /^Inbox/);
  await see(desk, "No messages yet");

  const email = uniqueEmail();
  const site = await open(null, `/s/${studio.slug}`, withoutScripts);
  await see(site, "Slow yoga by the canal");
  await field(site, "Your name").fill("Ida Roth");
  await field(site, "Message").fill("Is there parking?");
  await tap(site, "Send message");
  await see(site, "Give an e-mail or a phone");
  await field(site, "E-mail").fill(email);
  await tap(site, "Send message");
  await see(site, "Your message is sent");

  await tap(desk, /^Ida Roth, Website enquiry, 1 new.*Is there parking/);
  await field(desk, "Message").fill("Yes, in the yard");
  await tap(desk, "Send");
  await expect.poll(() => server.mailTo(email)).toHaveLength(1);
  await site.goto(linkIn((await server.mailTo(email))[0]));
  await see(site, "Yes, in the yard");
  await field(site, "Your reply").fill("See you on Wednesday");
  await tap(site, "Send reply");
  await see(desk.getByTestId("message"), "See you on Wednesday");
  await tap(desk, "Add as client");
  await tap(desk, "Client card");
  await expect(desk).toHaveURL(/\/app\/clients\//);
});

test("acceptance check 10: the manager publishes a pending review, and it is on the website", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const { id: sessionId } = await studio.addSession();
  async function visit(name) {
    const client = await studio.addClient(name);
    const { id: bookingId } = await client.bookSession({ sessionId });
    await studio.manager.updateBooking({ bookingId, status: "attended" });
    return { ...client, bookingId };
  }
  const [clara, ben, ida] = await Promise.all(["Clara Brandt", "Ben Ott", "Ida Roth"].map(visit));
  await ben.writeReview({ bookingId: ben.bookingId, rating: 1, text: "Buy my socks" });
  await ida.writeReview({ bookingId: ida.bookingId, rating: 3, text: "Still unread" });

  const phone = await open(clara, `/app/bookings/${clara.bookingId}`);
  await tap(phone, "Write a review");
  await choose(phone, "5 stars");
  await field(phone, "Your review").fill("Calm and kind");
  await tap(phone, "Send review");
  await see(phone, "Sent to the studio");

  const desk = await open(studio.manager, "/app/reviews");
  await tap(desk, "Hide the review of Ben Ott");
  await tap(desk, "Publish the review of Clara Brandt");
  await choose(desk, "Published");
  await expect(desk.getByTestId("review")).toHaveText([/Calm and kind/]);
  await expectAccessible(desk);
  await see(phone, "On the website");

  const site = await open(null, `/s/${studio.slug}`, withoutScripts);
  await see(site, "Calm and kind");
  await expect(shown(site, "5.0 from 1 review")).toBeVisible();
  expect(await site.content()).not.toMatch(/Buy my socks|Still unread|Brandt/);
});
