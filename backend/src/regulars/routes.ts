import { regularsRoutes } from "@studiolo/contract/regulars/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { sayCannotCome, withdrawCannotCome } from "./cannotCome";
import { enrol } from "./enrol";
import { leaveSeries } from "./leaveSeries";
import { listCannotCome } from "./listCannotCome";
import { moveBooking } from "./moveBooking";
import { previewEnrolment } from "./previewEnrolment";
import { releasePlace } from "./releasePlace";

export const regularsFeature: Feature = {
  handlers: [
    read(regularsRoutes.previewEnrolment, previewEnrolment),
    write(regularsRoutes.enrol, enrol),
    write(regularsRoutes.leaveSeries, leaveSeries),
    write(regularsRoutes.moveBooking, moveBooking),
    write(regularsRoutes.sayCannotCome, async (tx, actor, { bookingId }) => {
      await sayCannotCome(tx, actor, bookingId);
      return {};
    }),
    write(regularsRoutes.withdrawCannotCome, async (tx, actor, { bookingId }) => {
      await withdrawCannotCome(tx, actor, bookingId);
      return {};
    }),
    read(regularsRoutes.listCannotCome, listCannotCome),
    write(regularsRoutes.releasePlace, releasePlace),
  ],
};
