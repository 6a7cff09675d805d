import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import type { List } from "@studiolo/contract/values";
import { findCard } from "../cards/findCard";
import { heldCards, pickOwnCard } from "../cards/ownCard";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { mayLeave, restOfSeries, stateOf, type SeriesWish } from "./restOfSeries";

export async function previewEnrolment(
  context: StudioContext,
  actor: Actor,
  { sessionId, clientId }: SeriesWish,
): Promise<List<SeriesDate>> {
  const card = clientId
    ? await findCard(context, actor, clientId)
    : pickOwnCard(await heldCards(context, actor.userId), actor.name);
  const rest = await restOfSeries(context, actor, { sessionId, clientId: card?.id });
  const items = rest.map((session) => ({
    sessionId: session.id,
    start: session.start,
    price: session.price,
    state: stateOf(session),
    mayLeave: mayLeave(context, actor, session),
  }));
  return { items };
}
