import { found } from "@studiolo/contract/Refusal";
import type { WebsiteText } from "@studiolo/contract/site/routes";
import { newStudio } from "@studiolo/contract/studios/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../../db/prepared";
import { jsonObject } from "../../db/sqlParts";
import { studioContext, studioJson, type StudioContext } from "../../db/studioContext";
import { users } from "../../db/tables/accounts";
import { signIns } from "../../db/tables/signIn";
import { studios } from "../../db/tables/studios";
import { websites } from "../../db/tables/websites";
import { coverPhotoId } from "../../photos/listPhotos";
import { clientActor, type ClientActor, type Person } from "../../platform/actor";
import type { Runtime } from "../../platform/runtime";
import { digest } from "../../platform/secrets";
import { websiteColumns } from "../websiteText";

/** One request to one studio's website. */
export interface Site extends StudioContext {
  /** The path of the front page. */
  home: string;
  text: WebsiteText;
  coverId: string | null;
  /** Whoever the cookie names. On a website even staff are clients. */
  visitor: ClientActor | null;
}

export const homeOf = ({ slug }: { slug: string }): string => `/s/${slug}`;

export const personColumns = { userId: users.id, name: users.name, email: users.email, phone: users.phone };

const siteBySlug = preparedSql<Pick<Site, "studio" | "text" | "coverId"> & { person: Person | null }>(sql`
  select ${studioJson} as studio, ${jsonObject(websiteColumns)} as text, ${coverPhotoId(studios.id)} as "coverId", (
    select ${jsonObject(personColumns)} from ${signIns} join ${users} on ${users.id} = ${signIns.userId}
    where ${signIns.tokenHash} = ${arg("tokenHash")} and ${signIns.kind} = 'site'
  ) as person
  from ${studios} left join ${websites} on ${websites.studioId} = ${studios.id}
  where ${studios.slug} = ${arg("slug")}`);

export async function enterSite(runtime: Runtime, typedSlug: unknown, token?: string): Promise<Site> {
  const slug = found(newStudio.shape.slug.safeParse(typedSlug).data, "studio");
  const [row] = await siteBySlug(runtime.db, { slug, tokenHash: token ? digest(token) : null });
  const { studio, person, coverId, text } = found(row, "studio");
  const visitor = person && clientActor(person);
  return { home: homeOf(studio), text, coverId, visitor, ...studioContext(runtime, studio) };
}
