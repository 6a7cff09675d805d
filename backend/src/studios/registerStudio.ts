import { minorDigits } from "@studiolo/contract/currency";
import type { NewService } from "@studiolo/contract/services/routes";
import { countryOfZone } from "@studiolo/contract/studios/regions";
import type { NewStudio } from "@studiolo/contract/studios/routes";
import type { Instant } from "@studiolo/contract/time";
import type { Field } from "@studiolo/contract/vocabulary";
import type { Db } from "../db/connection";
import { arg, prepared } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import { services, staff, studios, type StudioRow } from "../db/tables/studios";
import { together } from "../db/together";
import type { Caller } from "../platform/actor";
import { checkRegion } from "./checkRegion";
import { reserveSlug } from "./slugs";

/** Prices here are in whole units of the studio's currency. */
const starterServices: Record<Field, NewService> = {
  sport: { name: "Group class", kind: "group", durationMin: 60, capacity: 12, price: 15 },
  beauty: { name: "Treatment", kind: "appointment", durationMin: 60, capacity: 1, price: 40 },
  education: { name: "Group lesson", kind: "group", durationMin: 60, capacity: 8, price: 15 },
};

const insertOwner = prepared((db) =>
  db.insert(staff).values({
    studioId: arg("studioId"),
    userId: arg("userId"),
    email: arg("email"),
    name: arg("name"),
    role: "manager",
    createdAt: arg("now"),
  }),
);

/** Makes the studio, its owner's staff record and one service, so that it can schedule at once. */
export async function registerStudio(
  { db, now }: { db: Db; now: Instant },
  owner: Caller,
  input: NewStudio,
): Promise<StudioRow> {
  const { currency = "EUR", country = countryOfZone(input.timeZone) } = input;
  checkRegion(input);
  await reserveSlug(db, input.slug);

  const values = {
    ...input,
    currency,
    country,
    searchKey: searchKey(input.name),
    ownerId: owner.userId,
    createdAt: now,
  };
  const studio = only(await db.insert(studios).values(values).returning());
  const starter = starterServices[studio.field];
  const price = starter.price * 10 ** minorDigits(currency);
  await together(
    insertOwner(db).execute({ ...owner, name: owner.name || "Manager", studioId: studio.id, now }),
    db
      .insert(services)
      .values({ ...starter, studioId: studio.id, price })
      .execute(),
  );
  return studio;
}
