import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { useEffect, useSyncExternalStore } from "react";
import { toFailure, type Failure } from "../api/failure";
import { newId } from "../device/newId";
import { useAppSelector } from "../store/hooks";
import { outboxStore, type OutboxState, type UnsentMessage } from "./outboxStore";

export interface Outbox extends OutboxState {
  type(text: string): void;
  send(): void;
  retry(message: UnsentMessage): void;
  /** Takes a failed message back into the box. */
  edit(message: UnsentMessage): void;
}

type Post = (message: NewMessage, options: { idempotencyKey: string }) => Promise<unknown>;

function notYetListed(unsent: UnsentMessage[], listed: Message[] = []): UnsentMessage[] {
  return unsent.filter(({ draftId }) => !listed.some((message) => message.draftId === draftId));
}

/** A message stays in the outbox until the thread lists it. Its id is its idempotency key, so a retry never doubles it. */
export function useOutbox(threadKey: string, listed: Message[] | undefined, post: Post): Outbox {
  const token = useAppSelector((state) => state.account.token);
  const store = outboxStore(token, threadKey);
  const { typed, unsent } = useSyncExternalStore(store.watch, store.read);

  useEffect(() => store.change({ unsent: notYetListed(store.read().unsent, listed) }), [store, listed]);

  function setFailure(draftId: string, failure: Failure | undefined): void {
    const marked = store.read().unsent.map((one) => (one.draftId === draftId ? { ...one, failure } : one));
    store.change({ unsent: marked });
  }

  function deliver({ draftId, text }: UnsentMessage): void {
    setFailure(draftId, undefined);
    store.inTurn(async () => {
      try {
        await post({ draftId, text }, { idempotencyKey: draftId });
      } catch (error) {
        setFailure(draftId, toFailure(error));
      }
    });
  }

  function send(): void {
    const present = store.read();
    const message = { draftId: newId(), text: present.typed.trim() };
    if (message.text === "") return;
    store.change({ typed: "", unsent: [...present.unsent, message] });
    deliver(message);
  }

  function edit({ draftId, text }: UnsentMessage): void {
    store.change({
      typed: `${text}\n${typed}`.trim(),
      unsent: unsent.filter((one) => one.draftId !== draftId),
    });
  }

  const type = (text: string): void => store.change({ typed: text });
  return { typed, unsent: notYetListed(unsent, listed), type, send, retry: deliver, edit };
}
