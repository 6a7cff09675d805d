import { expect, test } from "vitest";
import { uniqueEmail } from "../../../../test/support/driver";
import { linkIn, siteVisitor } from "../../../../test/support/siteVisitor";
import { testServer } from "../../../../test/support/testServer";
import { standardQuotas } from "../../platform/quotas";

const server = testServer({ quotas: standardQuotas });

test("an enquiry is answered by e-mail, carried on through its link, and becomes a client once", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const visitor = siteVisitor(server, studio);
  const enquiry = { name: "Ida Roth", email: uniqueEmail(), text: "Is there parking?" };
  const [sent] = await Promise.all([visitor.post("/enquiry", enquiry), visitor.post("/enquiry", enquiry)]);
  expect(sent.html).toContain("Your message is sent");
  const { items } = await manager.listConversations({ source: "website" });
  expect(items).toMatchObject([{ name: "Ida Roth", clientId: null, unread: 1 }]);

  const conversationId = items[0].id;
  await manager.replyInThread({ conversationId, text: "Yes, in the yard" });
  await expect.poll(() => server.mailTo(enquiry.email)).toHaveLength(1);
  const link = linkIn((await server.mailTo(enquiry.email))[0]);
  const renamed = await manager.updateStudio({ slug: `${studio.slug}-2` });
  expect((await visitor.post(link, { text: "Thank you" })).html).toMatch(/parking.*in the yard.*Thank you/);
  expect((await visitor.get(`${link}x`)).status).toBe(404);
  expect(await manager.getConversation({ conversationId })).toMatchObject({
    unread: 1,
    lastWords: "Thank you",
  });

  const { clientId } = await manager.makeClientOfEnquiry({ conversationId });
  expect(await manager.getClient({ clientId })).toMatchObject({ name: "Ida Roth", email: enquiry.email });
  await manager.removeEnquiry({ conversationId });
  await siteVisitor(server, renamed).post("/enquiry", { ...enquiry, name: "ida roth" });
  const [again] = (await manager.listConversations()).items;
  expect(await manager.makeClientOfEnquiry({ conversationId: again.id })).toMatchObject({ clientId });
});

test("the same words are a double tap for five minutes, and a new message after that", async () => {
  const studio = await server.openStudio();
  const unreadAfterWriting = async (time) => {
    await server.setNow(`2027-03-01 ${time}`);
    await siteVisitor(server, studio).post("/enquiry", { name: "Ida", phone: "030 901820", text: "Call me" });
    return (await studio.manager.listConversations()).items[0].unread;
  };
  expect(await unreadAfterWriting("10:00")).toBe(1);
  expect(await unreadAfterWriting("10:04")).toBe(1);
  expect(await unreadAfterWriting("10:05")).toBe(2);
});

test("an enquiry needs a name and an e-mail or phone, keeps its values, and is limited", async () => {
  const studio = await server.openStudio();
  const visitor = siteVisitor(server, studio);
  const nameless = await visitor.post("/enquiry", { text: "A long question" });
  expect(nameless.status).toBe(400);
  expect(nameless.html).toMatch(/Fill this in.*Give an e-mail or a phone.*A long question<\/textarea>/);
  const misdialled = await visitor.post("/enquiry", { name: "Ida", phone: "12", text: "Hello" });
  expect(misdialled.html).toMatch(/value="Ida".*value="12".*Enter a whole phone number/);

  await server.runtime.pool.query("delete from rate_limits");
  const byPhone = (text) => visitor.post("/enquiry", { name: "Ida", phone: "030 901820", text });
  await Promise.all(Array.from({ length: 20 }, () => byPhone("Call me")));
  const refused = await byPhone("One more");
  expect([refused.status, refused.headers.has("retry-after")]).toEqual([429, true]);
  expect(refused.html).toMatch(/limit of 20 enquiries.*One more<\/textarea>/);

  const { items } = await studio.manager.listConversations();
  expect(items).toMatchObject([{ phone: "+4930901820", email: null, lastWords: "Call me" }]);
  const reply = studio.manager.replyInThread({ conversationId: items[0].id, text: "Hi" });
  await expect(reply).rejects.toMatchObject({ code: "enquiry_without_email" });
});
