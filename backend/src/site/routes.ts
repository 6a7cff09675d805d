import { siteRoutes } from "@studiolo/contract/site/routes";
import { findBooking } from "../bookings/findBooking";
import { readBooking } from "../bookings/myBookings";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { deliverConfirmations } from "./booking/confirmationMail";
import { bookingEvent, eventFileName } from "./bookingEvent";
import { siteRouter } from "./siteRouter";
import { endOldVisits } from "./web/endOldVisits";
import { getWebsite, updateWebsite } from "./websiteText";

export const siteFeature: Feature = {
  pages: siteRouter,
  jobs: [deliverConfirmations, endOldVisits],
  handlers: [
    read(siteRoutes.getWebsite, getWebsite),
    write(siteRoutes.updateWebsite, (tx, _actor, changes) => updateWebsite(tx, changes)),
    read(siteRoutes.downloadBookingEvent, async (context, actor, { bookingId }) => {
      const [booking, { address }] = await Promise.all([
        readBooking(context, bookingId),
        getWebsite(context),
        // Refuses a booking that is outside the actor's reach.
        findBooking(context, actor, bookingId),
      ]);
      return { fileName: eventFileName, body: [bookingEvent(context, booking, address)] };
    }),
  ],
};
