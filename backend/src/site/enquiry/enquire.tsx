import { newEnquiry } from "@studiolo/contract/inbox/routes";
import type { Request } from "express";
import type { ReactNode } from "react";
import { type StudioTx } from "../../db/studioTransaction";
import { receiveEnquiry } from "../../inbox/receiveEnquiry";
import { parseOrRefuse } from "../../platform/http/readInput";
import { spendQuota } from "../../platform/quotas";
import { InnerPage } from "../parts/InnerPage";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import type { Site } from "../web/enterSite";
import { postedValues, submitForm, type FormState } from "../web/forms";
import type { Reply } from "../web/servePage";
import { writeFromSite } from "../web/writeFromSite";
import { Contacts } from "./Contacts";
import { EnquiryForm } from "./EnquiryForm";

function ContactPage({ refused }: { refused?: FormState }): ReactNode {
  return (
    <InnerPage title="Write to us" publicPath={`${useSite().home}/enquiry`} narrow>
      <EnquiryForm refused={refused} />
      <Contacts />
    </InnerPage>
  );
}

/** Anyone may write, so each message counts against its network address. */
export async function writeToInbox(
  site: Site,
  request: Request,
  write: (tx: StudioTx) => Promise<void>,
): Promise<void> {
  await spendQuota(site.runtime, "enquiriesPerNetwork", request.ip ?? "");
  await writeFromSite(site, [], write);
}

export async function showContactPage(): Promise<Reply> {
  return { page: <ContactPage /> };
}

export function sendEnquiry(site: Site, request: Request): Promise<Reply> {
  const values = postedValues(request);
  async function send(): Promise<Reply> {
    const enquiry = parseOrRefuse(newEnquiry, values);
    await writeToInbox(site, request, (tx) => receiveEnquiry(tx, enquiry));
    return { redirect: `${site.home}/enquiry/sent?by=${enquiry.email ? "mail" : "phone"}` };
  }
  return submitForm(site, values, send, (form) => <ContactPage refused={form} />);
}

export async function showThanks({ home }: Site, request: Request): Promise<Reply> {
  const promise =
    request.query.by === "phone" ? "We will call you back." : "Our answer will reach you by e-mail.";
  const page = (
    <InnerPage title="Thank you" narrow>
      <Vacancy
        icon="tick"
        title="Your message is sent"
        text={promise}
        next={{ label: "Back to the studio", href: home }}
      />
    </InnerPage>
  );
  return { page };
}
