import { inboxRoutes } from "@studiolo/contract/inbox/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { getConversation, listConversations } from "./conversations";
import { listChatMessages, listThreadMessages } from "./listMessages";
import { makeClientOfEnquiry } from "./makeClientOfEnquiry";
import { removeEnquiry } from "./removeEnquiry";
import { replyInThread } from "./replyInThread";
import { sendChatMessage } from "./sendChatMessage";
import { countUnread, markChatRead, markThreadRead } from "./unread";

export const inboxFeature: Feature = {
  handlers: [
    read(inboxRoutes.countUnread, countUnread),
    read(inboxRoutes.listConversations, (context, _actor, input) => listConversations(context, input)),
    read(inboxRoutes.getConversation, (context, _actor, input) =>
      getConversation(context, input.conversationId),
    ),
    read(inboxRoutes.listThreadMessages, (context, _actor, input) => listThreadMessages(context, input)),
    write(inboxRoutes.replyInThread, replyInThread),
    write(inboxRoutes.markThreadRead, async (tx, _actor, { conversationId }) => {
      await markThreadRead(tx, conversationId);
      return {};
    }),
    write(inboxRoutes.makeClientOfEnquiry, (tx, _actor, input) =>
      makeClientOfEnquiry(tx, input.conversationId),
    ),
    write(inboxRoutes.removeEnquiry, async (tx, _actor, { conversationId }) => {
      await removeEnquiry(tx, conversationId);
      return {};
    }),
    read(inboxRoutes.listChatMessages, listChatMessages),
    write(inboxRoutes.sendChatMessage, sendChatMessage),
    write(inboxRoutes.markChatRead, async (tx, actor) => {
      await markChatRead(tx, actor);
      return {};
    }),
  ],
};
