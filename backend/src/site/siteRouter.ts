import { Refusal } from "@studiolo/contract/Refusal";
import { Router, type RequestHandler } from "express";
import { bookings } from "../db/tables/bookings";
import { conversations } from "../db/tables/inbox";
import type { Runtime } from "../platform/runtime";
import { book, showBookPage } from "./booking/book";
import { changeBooking, downloadEvent, showBooking } from "./booking/manage";
import { showOwnBookings, signInForBookings, stopWaiting } from "./booking/ownBookings";
import { showThread, writeBack } from "./enquiry/carryOn";
import { sendEnquiry, showContactPage, showThanks } from "./enquiry/enquire";
import { showFrontPage } from "./home/showFrontPage";
import { showGallery, showReviews } from "./home/showLongLists";
import { showFreeTimes } from "./offer/showFreeTimes";
import { showTimetable } from "./offer/showTimetable";
import { serveAssets } from "./web/assets";
import { slugOfLinked } from "./web/mailedLinks";
import { refuseCrossSitePosts } from "./web/refuseCrossSitePosts";
import { servePage, serveProblem, type PageHandler } from "./web/servePage";
import { signOutOfSites } from "./web/signIn";
import { serveSitemaps } from "./web/sitemaps";

async function showNothing(): Promise<never> {
  throw new Refusal("not_found", { what: "page" });
}

function studioPages(runtime: Runtime): Router {
  const page = (handler: PageHandler): RequestHandler => servePage(runtime, handler);
  const byBookingLink = (handler: PageHandler): RequestHandler =>
    servePage(runtime, handler, slugOfLinked(bookings));
  const byThreadLink = (handler: PageHandler): RequestHandler =>
    servePage(runtime, handler, slugOfLinked(conversations));
  const bookPaths = ["/book/appointment", "/book/:sessionId"];

  return Router({ mergeParams: true })
    .use(refuseCrossSitePosts(runtime.settings))
    .get("/", page(showFrontPage))
    .get("/photos", page(showGallery))
    .get("/reviews", page(showReviews))
    .get("/book", page(showTimetable))
    .get("/times", page(showFreeTimes))
    .get(bookPaths, page(showBookPage))
    .post(bookPaths, page(book))
    .get("/booking/:id/:key", byBookingLink(showBooking))
    .post("/booking/:id/:key", byBookingLink(changeBooking))
    .get("/booking/:id/:key/event.ics", byBookingLink(downloadEvent))
    .get("/bookings", page(showOwnBookings))
    .post("/bookings", page(signInForBookings))
    .post("/waitlist/:entryId/leave", page(stopWaiting))
    .post("/sign-out", page(signOutOfSites))
    .get("/enquiry", page(showContactPage))
    .post("/enquiry", page(sendEnquiry))
    .get("/enquiry/sent", page(showThanks))
    .get("/enquiry/:id/:key", byThreadLink(showThread))
    .post("/enquiry/:id/:key", byThreadLink(writeBack))
    .use(page(showNothing));
}

export function siteRouter(runtime: Runtime): Router {
  return Router()
    .use(serveAssets(), serveSitemaps(runtime))
    .use("/s/:slug", studioPages(runtime))
    .use("/s", serveProblem(runtime));
}
