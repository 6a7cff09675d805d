import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import type { Request } from "express";
import type { ReactNode } from "react";
import { z } from "zod";
import { cancelBooking } from "../../bookings/cancelBooking";
import { readBooking } from "../../bookings/myBookings";
import { presentBooking } from "../../bookings/presentBooking";
import { arg, prepared } from "../../db/prepared";
import { users } from "../../db/tables/accounts";
import { bookings } from "../../db/tables/bookings";
import { clients } from "../../db/tables/clients";
import { clientActor, type ClientActor } from "../../platform/actor";
import { parseOrRefuse } from "../../platform/http/readInput";
import { sayCannotCome, withdrawCannotCome } from "../../regulars/cannotCome";
import { bookingEvent, eventFileName } from "../bookingEvent";
import { personColumns, type Site } from "../web/enterSite";
import { postedValues, readAddress, submitForm } from "../web/forms";
import { checkLinkKey, mailedLink } from "../web/mailedLinks";
import type { Reply } from "../web/servePage";
import { writeFromSite } from "../web/writeFromSite";
import { bookingKey, bookingPath } from "./bookingLink";
import { ManagePage } from "./ManagePage";

const changes = { cancel: cancelBooking, cannotCome: sayCannotCome, coming: withdrawCannotCome };
const wantedChange = z.object({ change: z.enum(["cancel", "cannotCome", "coming"]) });

interface LinkedBooking {
  id: string;
  path: string;
  /** The link acts in their name, for this booking alone. */
  holder: ClientActor;
}

const holderOfBooking = prepared((db) =>
  db
    .select(personColumns)
    .from(bookings)
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .innerJoin(users, eq(users.id, clients.userId))
    .where(and(eq(bookings.id, arg("id")), eq(bookings.studioId, arg("studioId")))),
);

async function openLink(site: Site, request: Request): Promise<LinkedBooking> {
  const { id, key } = readAddress(mailedLink, request);
  const [person] = await holderOfBooking(site.db).execute({ id, studioId: site.studio.id });
  const holder = clientActor(found(person, "page"));
  checkLinkKey(key, bookingKey(site, id, holder.userId));
  return { id, holder, path: bookingPath(site, id, holder.userId) };
}

export async function showBooking(site: Site, request: Request): Promise<Reply> {
  const { id, path, holder } = await openLink(site, request);
  const booking = await readBooking(site, id);
  if (booking.movedToId) return { redirect: bookingPath(site, booking.movedToId, holder.userId) };
  return {
    page: <ManagePage booking={booking} path={path} isNew={"new" in request.query} />,
  };
}

export async function downloadEvent(site: Site, request: Request): Promise<Reply> {
  const { id, holder } = await openLink(site, request);
  const booking = await readBooking(site, id);
  const { movedToId } = booking;
  if (movedToId) return { redirect: `${bookingPath(site, movedToId, holder.userId)}/event.ics` };
  return { fileName: eventFileName, content: bookingEvent(site, booking, site.text.address) };
}

async function refusedPage(site: Site, userId: string, id: string, problem?: string): Promise<ReactNode> {
  const present = found(await presentBooking(site.db, { userId, bookingId: id }), "page");
  return (
    <ManagePage
      booking={await readBooking(site, present.id)}
      path={bookingPath(site, present.id, userId)}
      problem={present.id === id ? problem : "This booking has been moved, so nothing was changed."}
    />
  );
}

export async function changeBooking(site: Site, request: Request): Promise<Reply> {
  const { id, path, holder } = await openLink(site, request);
  const values = postedValues(request);

  async function change(): Promise<Reply> {
    const useCase = changes[parseOrRefuse(wantedChange, values).change];
    await writeFromSite<unknown>(site, ["bookings", "schedule"], (tx) => useCase(tx, holder, id));
    return { redirect: path };
  }
  return submitForm(site, values, change, ({ problem }) => refusedPage(site, holder.userId, id, problem));
}
