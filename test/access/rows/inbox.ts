import { siteVisitor } from "../../support/siteVisitor";
import { anyClient, anySignIn, managerOnly, type AccessRows } from "../answers";

async function chat({ client }) {
  return { conversationId: (await client.sendChatMessage({ text: "Hello" })).conversationId };
}

async function enquiry({ server, studio, manager }) {
  await siteVisitor(server, studio).post("/enquiry", {
    name: "Ida Roth",
    phone: "030 901820",
    text: "Hello",
  });
  return { conversationId: (await manager.listConversations()).items[0].id };
}

export const rows: AccessRows = {
  countUnread: { answers: { ...anySignIn(), trainer: 403 } },
  listConversations: { answers: managerOnly(), request: (scene) => chat(scene).then(() => ({})) },
  getConversation: { answers: managerOnly(), request: chat },
  listThreadMessages: { answers: managerOnly(), request: chat },
  replyInThread: {
    answers: managerOnly(201),
    request: async (scene) => ({ ...(await chat(scene)), text: "Hi" }),
  },
  markThreadRead: { answers: managerOnly(), request: chat },
  makeClientOfEnquiry: { answers: managerOnly(), request: enquiry },
  removeEnquiry: { answers: managerOnly(), request: enquiry },
  listChatMessages: { answers: anyClient(), request: (scene) => chat(scene).then(() => ({})) },
  sendChatMessage: { answers: anyClient(201), request: () => ({ text: "Hello" }) },
  markChatRead: { answers: anyClient() },
};
