import { managerOnly, thatClient, type AccessRows } from "../answers";

async function attendedVisit({ manager, booking }) {
  await manager.updateBooking({ bookingId: booking.id, status: "attended" });
  return { bookingId: booking.id, rating: 5, text: "Lovely" };
}

const written = async (scene) => scene.client.writeReview(await attendedVisit(scene));

export const rows: AccessRows = {
  getOwnReview: {
    answers: thatClient(),
    request: async (scene) => ({ bookingId: (await written(scene)).bookingId }),
  },
  writeReview: { answers: thatClient(201), request: attendedVisit },
  listReviews: { answers: managerOnly(), request: (scene) => written(scene).then(() => ({})) },
  countPendingReviews: { answers: managerOnly() },
  moderateReview: {
    answers: managerOnly(),
    request: async (scene) => ({ reviewId: (await written(scene)).id, status: "published" }),
  },
};
