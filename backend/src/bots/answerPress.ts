import { isUnmarked } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { id } from "@studiolo/contract/values";
import { z } from "zod";
import type { KnownChat } from "../auth/chatLinks";
import { cancelBooking } from "../bookings/cancelBooking";
import { findBooking } from "../bookings/findBooking";
import { presentBooking } from "../bookings/presentBooking";
import type { StudioTx } from "../db/studioTransaction";
import { together } from "../db/together";
import { clientActor, type ClientActor } from "../platform/actor";
import { sayCannotCome } from "../regulars/cannotCome";
import { sessionText } from "../sessions/findSession";
import type { BotMessage } from "./messengers/Messenger";
import { say, type BotReply } from "./queueReplies";

const actions = {
  cancel: { label: "Cancel booking", perform: cancelBooking, outcome: "Booking cancelled" },
  absent: {
    label: "Tell the studio I can't come",
    perform: sayCannotCome,
    outcome: "The studio has been told",
  },
};
type Action = keyof typeof actions;

const buttonData = z.tuple([z.enum(Object.keys(actions) as Action[]), id]);

export function buttonFor(action: Action, bookingId: string): BotMessage["button"] {
  return { label: actions[action].label, data: `${action}:${bookingId}` };
}

async function act(tx: StudioTx, actor: ClientActor, action: Action, bookingId: string): Promise<BotReply> {
  const [{ card, session }] = await together(
    findBooking(tx, actor, bookingId),
    actions[action].perform(tx, actor, bookingId),
  );
  tx.emit({ type: "studio.changed", topics: ["bookings", "schedule"] }, { staff: "all" });
  return say(`${actions[action].outcome}\n${card.name}: ${sessionText(tx, session)}`);
}

async function explain(tx: StudioTx, refusal: Refusal, userId: string, bookingId: string): Promise<BotReply> {
  const moved = refusal.code === "booking_cancelled" && (await presentBooking(tx.db, { userId, bookingId }));
  if (moved && isUnmarked(moved.status)) {
    const visit = `${moved.clientName}: ${sessionText(tx, moved.session)}`;
    return say(`This booking has been moved, and still stands.\n${visit}`, buttonFor("cancel", moved.id));
  }
  const wayOut = refusal.code === "cancel_too_late" ? buttonFor("absent", bookingId) : undefined;
  return say(refusal.toBody(tx.words).message, wayOut);
}

/** A button's data can be altered, so each press goes through the app's own use case as the chat's account. */
export async function answerPress(tx: StudioTx, { owner }: KnownChat, data: string): Promise<BotReply> {
  if (!owner) return say("This chat is not linked to an account. Link it in Studiolo's Settings.");
  const pressed = buttonData.safeParse(data.split(":"));
  if (!pressed.success) return say("This button no longer works.");
  const [action, bookingId] = pressed.data;

  // A refusal undoes the use case alone: the update still counts as seen, and its answer goes out.
  tx.send({ text: "savepoint press" });
  try {
    return await act(tx, clientActor(owner), action, bookingId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    tx.send({ text: "rollback to savepoint press" });
    return explain(tx, error, owner.userId, bookingId);
  }
}
