import { z } from "zod";
import { noticeSubject } from "./notices/kinds";
import { id } from "./values";

export const pushPayload = z.object({
  noticeId: id,
  studioId: id,
  /** It opens in the staff mode. */
  forStaff: z.boolean(),
  title: z.string(),
  body: z.string(),
  subject: noticeSubject.nullable(),
});
export type PushPayload = z.infer<typeof pushPayload>;

/** Studiolo names no push vendor. The app is handed `register` and `onReceive`, and the server `send`. */
export interface PushService {
  /** This device's push token, or null where it cannot have one. */
  register(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
  /** `tokens` are the user's registered devices. It must settle within a minute; a rejection is retried. */
  send(userId: string, payload: PushPayload, tokens: string[]): Promise<void>;
}
