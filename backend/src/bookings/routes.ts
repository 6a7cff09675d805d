import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import type { Feature } from "../platform/feature";
import { handle, write } from "../platform/http/handlers";
import { bookSession } from "./bookSession";
import { closeExpiredEntries } from "./closeExpiredEntries";
import { joinWaitlist } from "./joinWaitlist";
import { leaveWaitlist } from "./leaveWaitlist";
import { listMyWaitlist } from "./listMyWaitlist";
import { getMyBooking, listMyBookings } from "./myBookings";

export const bookingsFeature: Feature = {
  jobs: [closeExpiredEntries],
  handlers: [
    write(bookingsRoutes.bookSession, bookSession),
    write(bookingsRoutes.joinWaitlist, joinWaitlist),
    write(bookingsRoutes.leaveWaitlist, async (tx, actor, { entryId }) => {
      await leaveWaitlist(tx, actor, entryId);
      return {};
    }),
    handle(bookingsRoutes.listMyBookings, ({ runtime, caller, input }) =>
      listMyBookings(runtime, caller, input),
    ),
    handle(bookingsRoutes.getMyBooking, ({ runtime, caller, input }) =>
      getMyBooking(runtime, caller, input.bookingId),
    ),
    handle(bookingsRoutes.listMyWaitlist, ({ runtime, caller }) => listMyWaitlist(runtime, caller)),
  ],
};
