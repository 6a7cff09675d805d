import sharp from "sharp";
import type { ApiClient } from "../apiClient";
import { connectSampleBot, linkSampleChat } from "../standIns/messengers/chatClient";
import { demoLogins } from "./logins";
import { nth, signInAs, type DemoStudio } from "./openDemoStudio";
import { addDays, type Day } from "@studiolo/contract/time";
import { serviceColour } from "@studiolo/contract/tokens";

async function visitAs({ manager }: DemoStudio, person: { name: string; email: string }): Promise<ApiClient> {
  return (await signInAs(manager.options.url, person)).with({ studioId: manager.options.studioId });
}

/** All but the last are published. */
async function addReviews(studio: DemoStudio): Promise<void> {
  const { plan, manager, cards } = studio;
  for (const [index, text] of plan.reviews.entries()) {
    const card = nth(cards, index + 2);
    const visit = (await manager.listClientBookings({ clientId: card.id, limit: 200 })).items.find(
      ({ status }) => status === "attended",
    );
    if (!visit) continue;
    const isLast = index === plan.reviews.length - 1;
    const review = await (
      await visitAs(studio, card)
    ).writeReview({ bookingId: visit.id, rating: isLast ? 4 : 5, text });
    if (!isLast) await manager.moderateReview({ reviewId: review.id, status: "published" });
  }
}

async function addMessages(studio: DemoStudio): Promise<void> {
  const { plan, manager } = studio;
  const { url } = manager.options;
  const { conversationId } = await (
    await visitAs(studio, demoLogins.client)
  ).sendChatMessage({ text: plan.chat.question });
  await manager.replyInThread({ conversationId, text: plan.chat.answer });
  const body = new URLSearchParams({
    name: "Viktor Stein",
    email: "viktor.stein@example.com",
    text: plan.enquiry,
  });
  await fetch(`${url}/s/${plan.studio.slug}/enquiry`, { method: "POST", headers: { Origin: url }, body });
}

/** Drawn pictures stand in for photographs. */
async function addPictures({ manager, plan }: DemoStudio): Promise<void> {
  for (let index = 0; index < 3; index++) {
    const { edge } = serviceColour(plan.studio.slug.length + index * 3);
    const hills = [0, 1, 2].map(
      (hill) =>
        `<ellipse cx="${((index + hill * 2) % 3) * 600}" cy="${900 + hill * 60}" rx="800" ry="420" opacity=".35"/>`,
    );
    const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" fill="${edge}">
      <rect width="1200" height="800" opacity=".18"/><circle cx="${320 + index * 280}" cy="270" r="120" fill="white"/>${hills.join("")}</svg>`;
    const jpeg = await sharp(Buffer.from(drawing)).flatten({ background: "white" }).jpeg().toBuffer();
    await manager.addPhoto({ file: new File([jpeg], "picture.jpg") });
  }
}

async function addBot(studio: DemoStudio): Promise<void> {
  const { manager, plan } = studio;
  const platform = plan.studio.field === "beauty" ? "vk" : "telegram";
  const bot = await connectSampleBot(manager, platform, `${plan.studio.slug.replace("-", "_")}_bot`);
  await linkSampleChat(manager.options.url, await visitAs(studio, demoLogins.client), bot, 1);
  await linkSampleChat(manager.options.url, manager, bot, 2);
}

/** Leaves something in every tray: a booking to confirm, a waitlist, a request, messages and reviews. */
export async function addNews(studio: DemoStudio, today: Day): Promise<void> {
  const newcomer = await visitAs(studio, { name: "Tara Quinn", email: "tara.quinn@example.com" });
  for (const sessions of studio.groups.slice(-3)) {
    const { id: sessionId, capacity } = nth(
      sessions.filter(({ date }) => date > today),
      0,
    );
    await (capacity > studio.plan.groupSize
      ? newcomer.bookSession({ sessionId })
      : newcomer.joinWaitlist({ sessionId }));
  }
  const trainer = await visitAs(studio, demoLogins.trainer);
  await trainer.requestTimeOff({
    from: addDays(today, 10),
    to: addDays(today, 12),
    note: "My sister is getting married.",
  });
  await addReviews(studio);
  await addMessages(studio);
  await addPictures(studio);
  await addBot(studio);
}
