import { Refusal } from "@studiolo/contract/Refusal";
import type { Request, RequestHandler } from "express";
import type { Settings } from "../../platform/settings";

/** Browsers set these headers on every post, and no page can. A caller with neither is not a browser. */
function comesFromOurPages(request: Request, { publicUrl }: Settings): boolean {
  const fetchSite = request.get("Sec-Fetch-Site");
  if (fetchSite) return fetchSite === "same-origin" || fetchSite === "none";
  const origin = request.get("Origin");
  return (
    !origin || origin === new URL(publicUrl).origin || origin === `${request.protocol}://${request.host}`
  );
}

export function refuseCrossSitePosts(settings: Settings): RequestHandler {
  return (request, _response, next) => {
    if (request.method === "POST" && !comesFromOurPages(request, settings))
      throw new Refusal("cross_site_post");
    next();
  };
}
