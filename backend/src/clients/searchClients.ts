import type { ClientSearch, FoundClient } from "@studiolo/contract/clients/search";
import type { List } from "@studiolo/contract/values";
import { pageById } from "../db/paging";
import { preparedByShape } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { readPhone } from "../platform/phones";
import { sessionScope } from "../sessions/sessionScope";
import { readQuery } from "./readQuery";
import { searchStatement, type SearchShape } from "./searchStatement";

const searchOfShape = preparedByShape<SearchShape, FoundClient>(searchStatement);

export function searchClients(
  context: StudioContext,
  actor: StaffActor,
  { query, filter, ...wish }: ClientSearch,
): Promise<List<FoundClient>> {
  const { db, studio, today, now } = context;
  const patterns = readQuery(query, studio.country);
  const shape = {
    kind: patterns.kind,
    filter,
    isTrainer: actor.role === "trainer",
    isFirstPage: !wish.after,
  };
  const search = searchOfShape(shape);

  const wholePhone =
    shape.isTrainer && shape.kind === "phone" ? readPhone(patterns.key, studio.country) : null;
  const values = { wholePhone, today, now, ...sessionScope(context, actor), ...patterns };
  return pageById(wish, ({ after, limit }) => search(db, { after, limit, ...values }));
}
