import { groupBy } from "@studiolo/contract/groupBy";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { notifyAndListUnreached, type NoticeDraft } from "../notices/notify";
import type { PersonToCall } from "../notices/peopleToCall";
import { peopleToCall } from "../notices/peopleToCall";
import type { PlaceNews } from "./findPlaces";
import { shortList } from "./messageBody";

/** All of one person's news. */
export interface Digest extends Pick<PlaceNews, "person" | "clientId" | "bookingId" | "until"> {
  list: string;
  count: number;
}

function digestOf(own: [PlaceNews, ...PlaceNews[]]): Digest {
  const [{ person, clientId, until }] = own;
  const needsNames = own.some((news) => news.isForFamily || news.clientId !== clientId);
  const lines = own.map(({ name, text, bookingId }) => {
    const line = bookingId ? text : `${text} (waitlist)`;
    return needsNames ? `${name}: ${line}` : line;
  });
  return {
    person,
    clientId,
    bookingId: own.find((news) => news.bookingId)?.bookingId ?? null,
    until: own.reduce((last, news) => (news.until > last ? news.until : last), until),
    list: shortList(lines),
    count: new Set(own.map(({ sessionId }) => sessionId)).size,
  };
}

function digestsOf(news: PlaceNews[]): Digest[] {
  return [...groupBy(news, ({ person }) => person).values()].map(digestOf);
}

/** Sends one message a person. Those whom it cannot reach go on the call list, and are returned. */
export function tellPeople(
  tx: StudioTx,
  news: PlaceNews[],
  compose: (digest: Digest) => NoticeDraft,
): Promise<PersonToCall[]> {
  const drafts = digestsOf(news).map((digest) => {
    const { clientId, bookingId, until } = digest;
    const subject = bookingId ? ({ type: "booking", id: bookingId } as const) : undefined;
    return { clientId, subject, until, ...compose(digest) };
  });
  return notifyAndListUnreached(tx, drafts);
}

/** The call list that `tellPeople` would give now, if it were called with each batch in turn. */
export function foreseeCalls(context: StudioContext, ...batches: PlaceNews[][]): Promise<PersonToCall[]> {
  return peopleToCall(
    context,
    batches.flatMap(digestsOf).map(({ clientId }) => clientId),
  );
}
