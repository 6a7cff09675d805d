import { Router, type Response } from "express";
import { studios } from "../../db/tables/studios";
import type { Runtime } from "../../platform/runtime";
import { enterSite } from "./enterSite";

// The most that one sitemap may hold.
const mostAddresses = 50_000;

/** Slugs are letters, digits and hyphens, so no address needs escaping. */
export function serveSitemaps(runtime: Runtime): Router {
  const { publicUrl } = runtime.settings;

  function sendSitemap(response: Response, paths: string[]): void {
    const lines = [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">',
      ...paths.map((path) => `<url><loc>${publicUrl}${path}</loc></url>`),
      "</urlset>",
    ];
    response.set("Cache-Control", "public, max-age=3600").type("xml").send(lines.join("\n"));
  }

  return Router()
    .get("/robots.txt", (_request, response) => {
      response.type("text").send(`User-agent: *\nDisallow: /app/\nSitemap: ${publicUrl}/sitemap.xml\n`);
    })
    .get("/sitemap.xml", async (_request, response) => {
      const all = await runtime.db.select({ slug: studios.slug }).from(studios).limit(mostAddresses);
      const frontPages = all.map(({ slug }) => `/s/${slug}`);
      sendSitemap(response, frontPages);
    })
    .get("/s/:slug/sitemap.xml", async (request, response) => {
      const { home, coverId } = await enterSite(runtime, request.params.slug);
      const gallery = coverId ? [`${home}/photos`] : [];
      sendSitemap(response, [home, `${home}/book`, `${home}/enquiry`, ...gallery]);
    });
}
