import { newMessage, type Conversation } from "@studiolo/contract/inbox/routes";
import { limits } from "@studiolo/contract/limits";
import { momentText } from "@studiolo/contract/wording";
import type { Request } from "express";
import type { ReactNode } from "react";
import { getConversation } from "../../inbox/conversations";
import { enquiryKey } from "../../inbox/enquiryLink";
import { listThreadMessages } from "../../inbox/listMessages";
import { continueEnquiry } from "../../inbox/receiveEnquiry";
import { parseOrRefuse } from "../../platform/http/readInput";
import { Field } from "../parts/Field";
import { InnerPage } from "../parts/InnerPage";
import { Note } from "../parts/Note";
import type { Site } from "../web/enterSite";
import { blankForm, postedValues, readAddress, submitForm, type FormState } from "../web/forms";
import { checkLinkKey, mailedLink } from "../web/mailedLinks";
import type { Reply } from "../web/servePage";
import { writeToInbox } from "./enquire";

function linkedThread(site: Site, request: Request): Promise<Conversation> {
  const { id, key } = readAddress(mailedLink, request);
  checkLinkKey(key, enquiryKey(site.runtime.settings, id));
  return getConversation(site, id);
}

async function threadPage(site: Site, thread: Conversation, form: FormState): Promise<ReactNode> {
  const { items } = await listThreadMessages(site, { conversationId: thread.id, limit: limits.pageRows });
  return (
    <InnerPage title="Your conversation" lead="Each answer reaches you by e-mail too." narrow>
      {items.toReversed().map(({ id, text, staffName, at }) => (
        <p key={id} className={staffName ? "card said typed" : "card said typed dark"}>
          {text}
          <small>{`${staffName ?? "You"} · ${momentText(at, site.studio.timeZone)}`}</small>
        </p>
      ))}
      <form id="reply" method="post" className="card stack">
        <Note tone="danger" text={form.problem} />
        <Field form={form} name="text" label="Your reply" rows={3} required />
        <button className="button">Send reply</button>
      </form>
    </InnerPage>
  );
}

export async function showThread(site: Site, request: Request): Promise<Reply> {
  return { page: await threadPage(site, await linkedThread(site, request), blankForm) };
}

export async function writeBack(site: Site, request: Request): Promise<Reply> {
  const thread = await linkedThread(site, request);
  const values = postedValues(request);
  async function send(): Promise<Reply> {
    const { text } = parseOrRefuse(newMessage, values);
    await writeToInbox(site, request, (tx) => continueEnquiry(tx, thread, text));
    return { redirect: `${request.baseUrl}${request.path}#reply` };
  }
  return submitForm(site, values, send, (form) => threadPage(site, thread, form));
}
