import type { BotProblem } from "@studiolo/contract/bots/platforms";
import type { Request } from "express";

export const callTimeoutSeconds = 10;

export interface BotIdentity {
  externalId: string;
  username: string;
}

export interface Webhook {
  url: string;
  secret: string;
}

/** Plain text, so that nothing a person typed can become markup. */
export interface BotMessage {
  text: string;
  /** The label holds 40 characters and the data 64 bytes. */
  button?: { label: string; data: string };
}

/** What happened in a private chat. */
export type BotUpdate = { updateId: string; chatId: string } & (
  | { type: "text"; text: string }
  | { type: "press"; pressId: string; data: string }
  | { type: "consent"; isBlocked: boolean }
);

/** One bot's calls to its platform. Each rejects with a `MessengerFault`. */
export interface BotClient {
  identify(): Promise<BotIdentity>;
  addWebhook(bot: BotIdentity, webhook: Webhook): Promise<void>;
  hasWebhook(bot: BotIdentity, webhook: Webhook): Promise<boolean>;
  /** Leaves any other webhook alone. */
  removeWebhook(bot: BotIdentity, webhook: Webhook): Promise<void>;
  /** A platform that can do so drops a second message with the same `serial`. */
  send(chatId: string, message: BotMessage, serial?: number): Promise<void>;
  answerPress(chatId: string, pressId: string): Promise<void>;
}

export interface Messenger {
  /** Finds the token in what a manager pasted. */
  tokenPattern: RegExp;
  /** The studio's people read these chats too, so the bot leaves ordinary messages to them. */
  isReadByStaff: boolean;
  client(apiRoot: string, token: string): BotClient;
  /** The secret that a call of the webhook carries. */
  secretOf(request: Request): unknown;
  /** Null for what Studiolo ignores, group chats among it. */
  updateOf(body: unknown): BotUpdate | null;
  acknowledgement(request: Request): string;
}

export type FaultCode = BotProblem | "lacks_rights" | "too_fast" | "chat_closed" | "rejected" | "unavailable";

/** It keeps nothing of the error behind it, whose message can hold the token. */
export class MessengerFault extends Error {
  readonly code: FaultCode;
  readonly waitSeconds: number;

  constructor(code: FaultCode, waitSeconds: number = 1) {
    super(code);
    this.code = code;
    this.waitSeconds = waitSeconds;
  }
}
