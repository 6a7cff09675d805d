import { limits } from "@studiolo/contract/limits";
import { id } from "@studiolo/contract/values";
import type { Request, Response } from "express";
import type { ReactNode } from "react";
import { z } from "zod";
import { leaveWaitlist } from "../../bookings/leaveWaitlist";
import { listMyWaitlist } from "../../bookings/listMyWaitlist";
import { listMyBookings } from "../../bookings/myBookings";
import { EmailField } from "../parts/Field";
import { InnerPage } from "../parts/InnerPage";
import { Note } from "../parts/Note";
import { CodeForm } from "../parts/SignInForms";
import type { Site } from "../web/enterSite";
import { blankForm, postedValues, readAddress, submitForm, type FormState } from "../web/forms";
import type { Reply } from "../web/servePage";
import { advanceSignIn, isAwaitingCode } from "../web/signIn";
import { writeFromSite } from "../web/writeFromSite";
import { OwnBookingsPage } from "./OwnBookingsPage";

const entryAddress = z.object({ entryId: id });

function SignInPage({ form }: { form: FormState }): ReactNode {
  return (
    <InnerPage title="My bookings" narrow>
      {isAwaitingCode(form) ? (
        <CodeForm form={form} action="Show my bookings" />
      ) : (
        <form method="post" className="card stack">
          <Note tone="danger" text={form.problem} />
          <EmailField form={form} hint="The one that you booked with." required />
          <button className="button">Send me a code</button>
        </form>
      )}
    </InnerPage>
  );
}

export async function showOwnBookings({ runtime, studio, visitor }: Site, request: Request): Promise<Reply> {
  if (!visitor) return { page: <SignInPage form={blankForm} /> };
  const holder = { userId: visitor.userId, onlyStudioId: studio.id };
  const [bookings, entries] = await Promise.all([
    listMyBookings(runtime, holder, { when: "upcoming", limit: limits.pageRows }),
    listMyWaitlist(runtime, holder),
  ]);
  const page = (
    <OwnBookingsPage
      userId={visitor.userId}
      bookings={bookings.items}
      entries={entries.items}
      hasJustJoined={"joined" in request.query}
    />
  );
  return { page };
}

export function signInForBookings(site: Site, request: Request, response: Response): Promise<Reply> {
  const values = postedValues(request);
  async function takeStep(): Promise<Reply> {
    const visitor = await advanceSignIn(site, values, response);
    return visitor
      ? { redirect: `${site.home}/bookings` }
      : { page: <SignInPage form={{ values, errors: {} }} /> };
  }
  return submitForm(site, values, takeStep, (form) => <SignInPage form={form} />);
}

export async function stopWaiting(site: Site, request: Request): Promise<Reply> {
  const { visitor, home } = site;
  const { entryId } = readAddress(entryAddress, request);
  if (visitor) await writeFromSite(site, ["bookings"], (tx) => leaveWaitlist(tx, visitor, entryId));
  return { redirect: `${home}/bookings` };
}
