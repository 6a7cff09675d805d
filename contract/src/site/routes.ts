import { z } from "zod";
import { limits } from "../limits";
import { managers, roles, route } from "../route";
import { email, longText, phone, text } from "../values";

const webAddress = text(500)
  .overwrite((typed) => (/^[a-z][a-z\d+-]*:/i.test(typed) ? typed : `https://${typed}`))
  .check(z.httpUrl("Enter an address like instagram.com/yourstudio"));

/** What the manager has entered. The website words or leaves out whatever is null. */
export const websiteText = z.object({
  tagline: text(limits.nameLength).nullable(),
  about: longText.nullable(),
  address: text(500).nullable(),
  hours: text(500).nullable(),
  phone: phone.nullable(),
  email: email.nullable(),
  link: webAddress.nullable(),
});
export type WebsiteText = z.infer<typeof websiteText>;

export const siteRoutes = {
  getWebsite: route({
    method: "GET",
    path: "/studios/:studioId/website",
    summary: "The website's text and contacts",
    access: roles,
    output: websiteText,
    topics: ["studio"],
  }),
  updateWebsite: route({
    method: "PATCH",
    path: "/studios/:studioId/website",
    summary: "Edit the website's text and contacts",
    access: managers,
    input: websiteText.partial(),
    output: websiteText,
    topics: ["studio"],
  }),
  downloadBookingEvent: route({
    method: "GET",
    path: "/studios/:studioId/bookings/:bookingId/event.ics",
    summary: "A booking as a calendar event, with an alert an hour before",
    access: roles,
    output: z.string(),
    download: "text/calendar",
    topics: [],
  }),
};
