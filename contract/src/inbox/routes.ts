import { z } from "zod";
import { clientsOnly, managers, route } from "../route";
import { done, email, id, instant, listOf, longText, name, paging, phone } from "../values";

export const conversationSources = ["chat", "website"] as const;
export type ConversationSource = (typeof conversationSources)[number];

export const senders = ["client", "studio"] as const;
export type Sender = (typeof senders)[number];

const message = z.object({
  id,
  conversationId: id,
  sender: z.enum(senders),
  /** A staff id or a card's id. Null for an enquiry that has no card. */
  senderId: id.nullable(),
  staffName: z.string().nullable(),
  text: z.string(),
  at: instant,
  draftId: id.nullable(),
});
export type Message = z.infer<typeof message>;

const conversation = z.object({
  id,
  source: z.enum(conversationSources),
  clientId: id.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** Messages that no manager has opened. */
  unread: z.int(),
  lastAt: instant,
  lastSender: z.enum(senders),
  lastWords: z.string(),
});
export type Conversation = z.infer<typeof conversation>;

const messageText = longText.min(1, "Write a message");

export const newMessage = z.object({
  text: messageText,
  /** Comes back on the message, so that the app can tell which unsent one it was. */
  draftId: id.optional(),
});
export type NewMessage = z.infer<typeof newMessage>;

export const newEnquiry = z
  .object({ name, email: email.optional(), phone: phone.optional(), text: messageText })
  .refine((enquiry) => enquiry.email || enquiry.phone, {
    path: ["email"],
    error: "Give an e-mail or a phone, so that we can answer",
    when: () => true,
  });
export type NewEnquiry = z.infer<typeof newEnquiry>;

const threadPath = "/studios/:studioId/conversations/:conversationId";

export const inboxRoutes = {
  countUnread: route({
    method: "GET",
    path: "/studios/:studioId/unread",
    summary: "How many threads wait for the managers, or how many replies wait for the client",
    access: ["manager", "client"],
    output: z.object({ count: z.int() }),
    topics: ["inbox"],
  }),
  listConversations: route({
    method: "GET",
    path: "/studios/:studioId/conversations",
    summary: "Chats and website enquiries, the latest first",
    access: managers,
    input: z.object({ source: z.enum(conversationSources).optional(), ...paging }),
    output: listOf(conversation),
    topics: ["inbox", "clients"],
  }),
  getConversation: route({
    method: "GET",
    path: threadPath,
    summary: "A chat or an enquiry",
    access: managers,
    output: conversation,
    topics: ["inbox", "clients"],
  }),
  listThreadMessages: route({
    method: "GET",
    path: `${threadPath}/messages`,
    summary: "A thread's messages, newest first",
    access: managers,
    input: z.object(paging),
    output: listOf(message),
    topics: ["inbox"],
  }),
  replyInThread: route({
    method: "POST",
    path: `${threadPath}/messages`,
    summary: "Answer a chat, or an enquiry by e-mail",
    access: managers,
    input: newMessage,
    output: message,
    status: 201,
    topics: ["inbox"],
  }),
  markThreadRead: route({
    method: "POST",
    path: `${threadPath}/read`,
    summary: "Mark a thread as read, for all managers",
    access: managers,
    output: done,
    topics: ["inbox"],
  }),
  makeClientOfEnquiry: route({
    method: "POST",
    path: `${threadPath}/client`,
    summary: "Give an enquiry a client card: the person's existing one, or a new one",
    access: managers,
    output: conversation,
    topics: ["inbox", "clients"],
  }),
  removeEnquiry: route({
    method: "DELETE",
    path: threadPath,
    summary: "Delete an enquiry with its messages",
    access: managers,
    output: done,
    topics: ["inbox"],
  }),
  listChatMessages: route({
    method: "GET",
    path: "/studios/:studioId/chat",
    summary: "The caller's chat with the studio, newest first",
    access: clientsOnly,
    input: z.object(paging),
    output: listOf(message),
    topics: ["inbox"],
  }),
  sendChatMessage: route({
    method: "POST",
    path: "/studios/:studioId/chat",
    summary: "Write to the studio",
    access: clientsOnly,
    input: newMessage,
    output: message,
    status: 201,
    topics: ["inbox"],
  }),
  markChatRead: route({
    method: "POST",
    path: "/studios/:studioId/chat/read",
    summary: "Mark the studio's replies as read",
    access: clientsOnly,
    output: done,
    topics: ["inbox"],
  }),
};
