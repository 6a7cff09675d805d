import { found } from "@studiolo/contract/Refusal";
import type { WebsiteText } from "@studiolo/contract/site/routes";
import { newStudio } from "@studiolo/contract/studios/routes";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../../db/prepared";
import { studioContext, type StudioContext } from "../../db/studioContext";
import { users } from "../../db/tables/accounts";
import { signIns } from "../../db/tables/signIn";
import { studios } from "../../db/tables/studios";
import { websites } from "../../db/tables/websites";
import { coverPhotoId } from "../../photos/listPhotos";
import { clientActor, type ClientActor } from "../../platform/actor";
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

export const personColumns = { userId: users.id, name: users.name, email: users.email, phone: users.phone };

const siteBySlug = prepared((db) =>
  db
    .select({ studio: studios, person: personColumns, coverId: coverPhotoId(studios.id), ...websiteColumns })
    .from(studios)
    .leftJoin(websites, eq(websites.studioId, studios.id))
    .leftJoin(signIns, and(eq(signIns.tokenHash, arg("tokenHash")), eq(signIns.kind, "site")))
    .leftJoin(users, eq(users.id, signIns.userId))
    .where(eq(studios.slug, arg("slug"))),
);

export async function enterSite(runtime: Runtime, typedSlug: unknown, token?: string): Promise<Site> {
  const slug = found(newStudio.shape.slug.safeParse(typedSlug).data, "studio");
  const [row] = await siteBySlug(runtime.db).execute({ slug, tokenHash: token ? digest(token) : null });
  const { studio, person, coverId, ...text } = found(row, "studio");
  const visitor = person && clientActor(person);
  return { ...studioContext(runtime, studio), home: `/s/${slug}`, text, coverId, visitor };
}
