import { limits } from "@studiolo/contract/limits";
import { paging } from "@studiolo/contract/values";
import type { Request } from "express";
import { z } from "zod";
import { pageBySeq } from "../../db/paging";
import { arg } from "../../db/prepared";
import { pageQuery } from "../offer/offerSql";
import { InnerPage } from "../parts/InnerPage";
import { Vacancy } from "../parts/Vacancy";
import type { Site } from "../web/enterSite";
import { readAddress } from "../web/forms";
import type { Reply } from "../web/servePage";
import { Gallery } from "./Gallery";
import { photoIds, quotes } from "./homeSql";
import { Quotes } from "./Quotes";

const loadGallery = pageQuery({ ids: photoIds(limits.photosPerStudio) });
const loadQuotes = pageQuery({ rows: quotes(arg("limit")) });
const reviewsAddress = z.object(paging);

export async function showGallery(site: Site): Promise<Reply> {
  const { ids } = await loadGallery(site);
  const page = (
    <InnerPage title="Photos" publicPath={`${site.home}/photos`}>
      {ids.length > 0 ? <Gallery photoIds={ids} /> : <Vacancy icon="info" title="No photos yet" />}
    </InnerPage>
  );
  return { page };
}

export async function showReviews(site: Site, request: Request): Promise<Reply> {
  const path = `${site.home}/reviews`;
  const wish = readAddress(reviewsAddress, request);
  const { items, next } = await pageBySeq(wish, async (bounds) => (await loadQuotes(site, bounds)).rows);
  const page = (
    <InnerPage title="Reviews" lead="Written after a visit, and chosen by the studio." publicPath={path}>
      {items.length > 0 ? <Quotes quotes={items} /> : <Vacancy icon="info" title="No reviews yet" />}
      {next && (
        <a className="button secondary" href={`${path}?after=${next}`}>
          Older reviews
        </a>
      )}
    </InnerPage>
  );
  return { page };
}
