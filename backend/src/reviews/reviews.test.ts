import { expect, test } from "vitest";
import { siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("a review needs a visit, is one for each booking, and is public only as it was approved", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const parent = await studio.addClient("Jana Weber");
  const child = await parent.addChild({ name: "Mia Weber" });
  const { id: bookingId } = await parent.bookSession({
    sessionId: (await studio.addSession()).id,
    clientId: child.id,
  });
  const website = async () => {
    const visitor = siteVisitor(server, studio);
    return (await visitor.get()).html + (await visitor.get("/reviews")).html;
  };

  const praise = { bookingId, rating: 5, text: "Calm and kind" };
  await expect(parent.writeReview(praise)).rejects.toMatchObject({ code: "review_before_visit" });
  await manager.updateBooking({ bookingId, status: "attended" });
  await expect(parent.writeReview({ ...praise, rating: 6 })).rejects.toMatchObject({ status: 400 });
  const { id: reviewId, status } = await parent.writeReview(praise);
  expect([status, await manager.countPendingReviews()]).toEqual(["pending", { count: 1 }]);
  expect(await website()).not.toContain("Calm and kind");

  const published = await manager.moderateReview({
    reviewId,
    status: "published",
    text: "Best ever",
    rating: 1,
  });
  expect(published).toMatchObject({ status: "published", text: "Calm and kind", rating: 5 });
  expect(await website()).toContain("Calm and kind</blockquote><small><b>Jana</b>");
  expect(await website()).not.toMatch(/Weber|Mia\b/);

  const edited = await parent.writeReview({ ...praise, text: "Changed my mind" });
  expect(edited).toMatchObject({ id: reviewId, status: "pending" });
  const unseen = manager.moderateReview({ reviewId, status: "published", revision: published.revision });
  await expect(unseen).rejects.toMatchObject({ code: "review_edited_meanwhile" });
  expect(await website()).not.toMatch(/Calm and kind|Changed my mind|aggregateRating/);

  await manager.moderateReview({ reviewId, status: "hidden" });
  expect(await website()).not.toContain("Changed my mind");
  expect((await manager.listReviews({ status: "hidden" })).items).toMatchObject([
    { clientName: "Mia Weber", serviceName: "Yoga" },
  ]);
});
