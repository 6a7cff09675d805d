import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import type { Feature } from "../platform/feature";
import { write } from "../platform/http/handlers";
import { bookSession } from "./bookSession";
import { closeExpiredEntries } from "./closeExpiredEntries";
import { joinWaitlist } from "./joinWaitlist";
import { leaveWaitlist } from "./leaveWaitlist";

export const bookingsFeature: Feature = {
  jobs: [closeExpiredEntries],
  handlers: [
    write(bookingsRoutes.bookSession, bookSession),
    write(bookingsRoutes.joinWaitlist, joinWaitlist),
    write(bookingsRoutes.leaveWaitlist, async (tx, actor, { entryId }) => {
      await leaveWaitlist(tx, actor, entryId);
      return {};
    }),
  ],
};
