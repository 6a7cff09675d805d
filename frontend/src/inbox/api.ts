import { inboxRoutes } from "@studiolo/contract/inbox/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useUnreadCount = defineRead(inboxRoutes.countUnread);
export const useConversationPages = definePages(inboxRoutes.listConversations);
export const useConversation = defineRead(inboxRoutes.getConversation);
export const useThreadMessages = definePages(inboxRoutes.listThreadMessages);
export const useReplyInThread = defineWrite(inboxRoutes.replyInThread);
export const useMarkThreadRead = defineWrite(inboxRoutes.markThreadRead, { isQuiet: true });
export const useMakeClientOfEnquiry = defineWrite(inboxRoutes.makeClientOfEnquiry);
export const useRemoveEnquiry = defineWrite(inboxRoutes.removeEnquiry);
export const useChatMessages = definePages(inboxRoutes.listChatMessages);
export const useSendChatMessage = defineWrite(inboxRoutes.sendChatMessage);
export const useMarkChatRead = defineWrite(inboxRoutes.markChatRead, { isQuiet: true });
