import sharp from "sharp";
import { expect, test } from "vitest";
import { uniqueEmail } from "../../../test/support/driver";
import { linkIn, siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";
import { mosaicOf } from "./art/mosaic";

const server = testServer();
const structuredData = (html) => JSON.parse(/application\/ld\+json">(.*?)<\/script>/s.exec(html)[1]);
const wordsOn = (html) => html.replace(/<[^>]*>/g, " ");

test.each([
  ["sport", "Book a class", /\b(master|teacher|lesson|student)/i],
  ["beauty", "Book an appointment", /\b(trainer|teacher|class|lesson|student)/i],
  ["education", "Book a lesson", /\b(trainer|master|class|client)/i],
])(
  "a new %s studio has a website in its own words, with what previews need",
  async (field, action, foreign) => {
    const studio = await server.openStudio({ field });
    const visitor = siteVisitor(server, studio);
    const { html } = await visitor.get();
    expect(html).toContain(`<title>Lotus Yoga · ${action}</title>`);
    expect(wordsOn(html + (await visitor.get("/book")).html)).not.toMatch(foreign);

    const business = structuredData(html);
    expect(business).toMatchObject({ name: "Lotus Yoga", url: studio.websiteUrl });
    expect(html).toContain(`<meta name="description" content="${business.description}"/>`);
    const picture = await sharp(await (await fetch(business.image)).arrayBuffer()).metadata();
    expect([picture.format, picture.width]).toEqual(["png", 1200]);
    for (const sitemap of ["/sitemap.xml", `${server.url}/sitemap.xml`]) {
      expect((await visitor.get(sitemap)).html).toContain(`<loc>${studio.websiteUrl}</loc>`);
    }
  },
);

test("the timetable shows free places and closed days, and leaves out what cannot be booked", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const started = await studio.addSession({ date: "2027-03-01", time: "09:00" });
  const [open, cancelled] = await studio.addSessions({ repeat: { rule: "daily", until: "2027-03-04" } });
  await studio.addSession({ date: "2027-03-29", time: "18:00" });
  await manager.bookSession({ sessionId: open.id });
  await manager.closeStudio({ from: "2027-03-04", to: "2027-03-05", extendPasses: false, note: "New floor" });

  const visitor = siteVisitor(server, studio);
  for (const { html } of [await visitor.get(), await visitor.get("/book")]) {
    expect(wordsOn(html)).toMatch(
      /Closed 4 Mar – 5 Mar 2027. New floor.*Wednesday 3 March +19:00 +Yoga.*9 places left/,
    );
    expect(html).not.toMatch(new RegExp(`${started.id}|${cancelled.id}`));
  }
  expect((await visitor.get("/book?date=2027-03-08")).html).toMatch(
    /No classes on these days.*Go to Monday 29 March/,
  );
  expect((await visitor.get("/book?date=2027-03-29")).html).toContain("<time>18:00</time>");
});

test("a wrong address gets a page, and a wrong link is refused", async () => {
  const studio = await server.openStudio();
  const visitor = siteVisitor(server, studio);
  for (const path of ["/s/nobody", "/s/%00", "/nowhere", "/book/1", "/book?date=2027-02-30", "/times"]) {
    const { status, html } = await visitor.get(path);
    expect([status, html.includes("<h1>Nothing here</h1>")], path).toEqual([404, true]);
  }
  const tooLong = await visitor.post("/enquiry", { text: "a".repeat(300_000) });
  expect([tooLong.status, tooLong.html.includes("256 KB")]).toEqual([413, true]);
  await expect(studio.manager.updateWebsite({ link: "javascript:alert(1)" })).rejects.toMatchObject({
    status: 400,
  });
  await studio.manager.updateWebsite({ link: "example.com/lotus", phone: "030 901820" });
  await studio.manager.updateWebsite({ tagline: "Breathe" });
  expect((await visitor.get()).html).toMatch(
    /Breathe.*href="tel:\+4930901820".*href="https:\/\/example.com\/lotus"/,
  );
});

test("typed markup stays text on the website, in structured data, in mail and in the event", async () => {
  const markup = `</script><img/src=x>"'&amp;\r\nEND:VEVENT;a,b`;
  const studio = await server.openStudio({ name: markup });
  const { manager } = studio;
  const trainer = await studio.addStaff(markup);
  await manager.updateService({ serviceId: studio.service.id, name: markup, description: markup });
  await manager.createPassType({ name: markup, visits: 8, validDays: 30, price: 4800 });
  await manager.updateWebsite({ tagline: markup, about: markup, address: markup, hours: markup });
  await manager.closeStudio({ from: "2027-03-05", to: "2027-03-05", extendPasses: false, note: markup });
  const path = `/book/${(await studio.addSession({ trainerId: trainer.staffId })).id}`;

  const visitor = siteVisitor(server, studio);
  const person = { name: markup, email: uniqueEmail(), text: markup };
  const pages = [await visitor.post(path, person), await visitor.postWithCode(path, person)];
  const client = await server.signIn(markup, { email: person.email, studioId: studio.id });
  const [{ id: bookingId }] = (await client.listMyBookings()).items;
  await manager.updateBooking({ bookingId, status: "attended" });
  const { id: reviewId } = await client.writeReview({ bookingId, rating: 5, text: markup });
  await manager.moderateReview({ reviewId, status: "published" });
  await visitor.post("/enquiry", person);
  await manager.replyInThread({
    conversationId: (await manager.listConversations()).items[0].id,
    text: markup,
  });

  const letters = async () => (await server.mailTo(person.email)).filter(({ text }) => text.includes(markup));
  await expect.poll(letters).toHaveLength(2);
  const mails = await letters();
  for (const address of ["", "/book", "/bookings", "/reviews", ...mails.map(linkIn)])
    pages.push(await visitor.get(address));
  for (const { html, url } of pages) {
    expect(html, url).toContain("&lt;/script&gt;&lt;img/src=x&gt;");
    expect(html, url).not.toContain("<img/");
  }
  expect(structuredData((await visitor.get()).html)).toMatchObject({
    name: markup,
    review: [{ reviewBody: markup }],
  });
  expect(mails.map((mail) => mail.html)).toEqual([undefined, undefined]);

  const lines = mails
    .find((mail) => mail.attachments)
    .attachments[0].content.replaceAll("\r\n ", "")
    .split(/\r\n?|\n/);
  expect(lines.filter((line) => line.startsWith("END:VEVENT"))).toEqual(["END:VEVENT"]);
  expect(lines.find((line) => line.startsWith("SUMMARY:"))).toContain(
    String.raw`&amp\;\nEND:VEVENT\;a\,b at`,
  );
});

test("studios that register in the same moment get different mosaics", () => {
  const ids = ["01a2f944-10f5-70d9-bdf0-56b701c67812", "01a2f944-10f5-7ad8-a2dc-686ec153ae29"];
  const [one, other] = ids.map((id) => mosaicOf({ id, field: "sport" }));
  expect(one).not.toEqual(other);
});
