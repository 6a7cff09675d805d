import { z } from "zod";
import { newTimeOff } from "../availability/routes";
import { newSession, scope, session, sessionFields, skipClashes } from "../schedule/shapes";
import { id, instant } from "../values";

export const requestStatuses = ["pending", "approved", "rejected", "withdrawn"] as const;

/** What a trainer asks for. */
const wish = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("create"), draft: newSession }),
  z.object({ kind: z.literal("edit"), sessionId: id, scope, changes: sessionFields.partial(), skipClashes }),
  z.object({ kind: z.literal("cancel"), sessionId: id, scope }),
  z.object({ kind: z.literal("time_off"), timeOff: newTimeOff }),
]);
export type Wish = z.infer<typeof wish>;

const sessionBefore = session.pick({
  serviceId: true,
  trainerId: true,
  start: true,
  durationMin: true,
  capacity: true,
  freePlaces: true,
});
export type SessionBefore = z.infer<typeof sessionBefore>;

export const changeRequest = z.object({
  id,
  trainerId: id,
  trainerName: z.string(),
  status: z.enum(requestStatuses),
  wish,
  /** The session as it stands while the request is pending, and as it stood once it is decided. */
  before: sessionBefore.nullable(),
  note: z.string(),
  /** The manager's answer. */
  reply: z.string(),
  /** Why the last try to approve it failed. */
  problem: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});
export type ChangeRequest = z.infer<typeof changeRequest>;

export const requested = z.object({ request: changeRequest });
export type Requested = z.infer<typeof requested>;
