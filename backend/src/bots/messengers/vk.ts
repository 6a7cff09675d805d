import { z } from "zod";
import type { BotUpdate, Messenger } from "./Messenger";
import { vkClient } from "./vkClient";

// Group chats have peer ids above two thousand million, and communities negative ones.
const person = z.int().min(1).max(2_000_000_000).transform(String);
const eventId = z.string().regex(/^[\w-]{1,100}$/);

const vkEvent = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("message_new"),
    event_id: eventId,
    object: z.object({
      message: z.object({
        peer_id: person,
        text: z.string().default(""),
        ref: z.string().default(""),
        payload: z.unknown().optional(),
      }),
    }),
  }),
  z.object({
    type: z.literal("message_event"),
    event_id: eventId,
    object: z.object({ peer_id: person, event_id: eventId, payload: z.unknown().optional() }),
  }),
  z.object({
    type: z.enum(["message_allow", "message_deny"]),
    event_id: eventId,
    object: z.object({ user_id: person }),
  }),
]);

const buttonPayload = z.object({ command: z.string().optional(), data: z.string().optional() });

/** VK sends a button's payload as JSON text in some events, and as an object in others. */
function readPayload(payload: unknown): z.infer<typeof buttonPayload> {
  try {
    return buttonPayload.parse(typeof payload === "string" ? JSON.parse(payload) : payload);
  } catch {
    return {};
  }
}

function updateOf(body: unknown): BotUpdate | null {
  const { data: event } = vkEvent.safeParse(body);
  if (!event) return null;
  const updateId = event.event_id;
  if (event.type === "message_new") {
    const { peer_id: chatId, text, ref, payload } = event.object.message;
    const said = readPayload(payload).command === "start" ? "/start" : text;
    return { type: "text", updateId, chatId, text: `${said} ${ref}`.trim() };
  }
  if (event.type === "message_event") {
    const { peer_id: chatId, event_id: pressId, payload } = event.object;
    return { type: "press", updateId, chatId, pressId, data: readPayload(payload).data ?? "" };
  }
  return {
    type: "consent",
    updateId,
    chatId: event.object.user_id,
    isBlocked: event.type === "message_deny",
  };
}

export const vk: Messenger = {
  tokenPattern: /vk1\.a\.[\w.-]+|[\w-]{20,}/,
  isReadByStaff: true,
  client: vkClient,
  updateOf,
  secretOf: ({ body }) => body?.secret,
  acknowledgement: ({ body, params }) => (body?.type === "confirmation" ? String(params.confirmation) : "ok"),
};
