import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { useEffect } from "react";
import { toFailure } from "../api/failure";
import { newId } from "../device/newId";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { oneAtATime } from "../store/oneAtATime";
import { draftsDropped, sendingBegan, sendingFailed, textTyped, type UnsentMessage } from "../store/outbox";

export interface Outbox {
  typed: string;
  unsent: UnsentMessage[];
  isOnItsWay(message: UnsentMessage): boolean;
  type(text: string): void;
  send(): void;
  retry(message: UnsentMessage): void;
  /** Takes a failed message back into the box. */
  edit(message: UnsentMessage): void;
}

type Post = (message: NewMessage, options: { idempotencyKey: string }) => Promise<unknown>;

// Messages must arrive in the order in which they were written.
const inTurn = oneAtATime();

function isListed({ draftId }: UnsentMessage, listed: Message[] = []): boolean {
  return listed.some((message) => message.draftId === draftId);
}

/** A message stays in the outbox until the thread lists it. Its id is its idempotency key, so a retry never doubles it. */
export function useOutbox(threadKey: string, listed: Message[] | undefined, post: Post): Outbox {
  const dispatch = useAppDispatch();
  const { typedByThread, unsent, onTheirWay } = useAppSelector((state) => state.outbox);
  const typed = typedByThread[threadKey] ?? "";
  const type = (text: string): void => void dispatch(textTyped({ threadKey, text }));

  useEffect(() => {
    const arrived = unsent.filter((message) => isListed(message, listed));
    if (arrived.length > 0) dispatch(draftsDropped(arrived.map(({ draftId }) => draftId)));
  }, [dispatch, unsent, listed]);

  function deliver(message: UnsentMessage): void {
    const { draftId, text } = message;
    dispatch(sendingBegan(message));
    inTurn(() => post({ draftId, text }, { idempotencyKey: draftId })).catch((error: unknown) => {
      const failure = toFailure(error);
      dispatch(
        sendingFailed({ ...message, refusal: failure.kind === "refused" ? failure.message : undefined }),
      );
    });
  }

  function send(): void {
    const text = typed.trim();
    if (text === "") return;
    type("");
    deliver({ threadKey, draftId: newId(), text });
  }

  function edit({ draftId, text }: UnsentMessage): void {
    type(`${text}\n${typed}`.trim());
    dispatch(draftsDropped([draftId]));
  }

  return {
    typed,
    unsent: unsent.filter((message) => message.threadKey === threadKey && !isListed(message, listed)),
    isOnItsWay: ({ draftId }) => onTheirWay.includes(draftId),
    type,
    send,
    retry: deliver,
    edit,
  };
}
