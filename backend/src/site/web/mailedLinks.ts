import { Refusal } from "@studiolo/contract/Refusal";
import { id } from "@studiolo/contract/values";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { arg, prepared } from "../../db/prepared";
import type { bookings } from "../../db/tables/bookings";
import type { conversations } from "../../db/tables/inbox";
import { studios } from "../../db/tables/studios";
import { digest } from "../../platform/secrets";
import type { SlugFinder } from "./servePage";

export const mailedLink = z.object({ id, key: z.string() });

/** Compares digests, so that the time it takes says nothing about the key. */
export function checkLinkKey(given: string, right: string): void {
  if (digest(given) !== digest(right)) throw new Refusal("not_found", { what: "page" });
}

export function slugOfLinked(table: typeof bookings | typeof conversations): SlugFinder {
  const studioOfRow = prepared((db) =>
    db
      .select({ slug: studios.slug })
      .from(studios)
      .innerJoin(table, eq(table.studioId, studios.id))
      .where(eq(table.id, arg("id"))),
  );
  return async ({ db }, request) => {
    const link = mailedLink.safeParse(request.params).data;
    return link && (await studioOfRow(db).execute(link))[0]?.slug;
  };
}
