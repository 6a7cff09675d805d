import { setImmediate } from "node:timers/promises";
import type { Wait } from "@studiolo/contract/commonRefusals";
import { Refusal } from "@studiolo/contract/Refusal";
import type { ErrorRequestHandler, Request, RequestHandler, Response } from "express";
import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { awaitedLater } from "../../platform/awaitedLater";
import { sendText } from "../../platform/http/compressAnswers";
import { readForm } from "../../platform/http/readBody";
import type { Runtime } from "../../platform/runtime";
import { BareProblemPage, ProblemPage } from "../parts/ProblemPage";
import { SiteContext } from "../parts/useSite";
import { enterSite, type Site } from "./enterSite";
import { readSiteCookie } from "./siteCookie";

type Shown = { page: ReactNode; refusal?: Refusal };
export type Reply = Shown | { redirect: string } | { fileName: string; content: string };
export type PageHandler = (site: Site, request: Request, response: Response) => Promise<Reply>;
export type SlugFinder = (runtime: Runtime, request: Request) => Promise<string | undefined>;

function sendPage(response: Response, { page, refusal }: Shown): void {
  if (refusal) response.status(refusal.status);
  if (refusal?.status === 429)
    response.set("Retry-After", String((refusal.details as Wait).retryAfterSeconds));
  sendText(response, "html", `<!doctype html>${renderToStaticMarkup(page)}`);
}

function explainRefusal({ words }: Site, error: unknown): Shown {
  if (!(error instanceof Refusal)) throw error;
  return {
    refusal: error,
    page: <ProblemPage status={error.status} message={error.toBody(words).message} />,
  };
}

/** With `findSlug`, a mailed link finds its studio even after the website's address has changed. */
export function servePage(runtime: Runtime, handler: PageHandler, findSlug?: SlugFinder): RequestHandler {
  return async (request, response) => {
    const enter = (slug: unknown): Promise<Site> => enterSite(runtime, slug, readSiteCookie(request));
    const asAddressed = awaitedLater(enter(request.params.slug));
    // A form is read once the look-ups have left.
    const readingForm = request.method === "POST" && setImmediate().then(() => readForm(request, response));
    const [linkedSlug] = await Promise.all([findSlug?.(runtime, request), readingForm]);
    const site = await (linkedSlug && linkedSlug !== request.params.slug ? enter(linkedSlug) : asAddressed);
    const reply = await handler(site, request, response).catch((error) => explainRefusal(site, error));

    response.set("Cache-Control", site.visitor || findSlug ? "no-store" : "private, no-cache");
    if ("redirect" in reply) response.redirect(303, reply.redirect);
    else if ("fileName" in reply) response.attachment(reply.fileName).send(reply.content);
    else sendPage(response, { ...reply, page: <SiteContext value={site}>{reply.page}</SiteContext> });
  };
}

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  return status < 500 ? new Refusal("malformed") : undefined;
}

/** Whatever fails outside a studio's own pages is still answered with a page, never with JSON. */
export function serveProblem({ log }: Runtime): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error);
    if (!refusal) log.error({ err: error, route: request.route?.path }, "website page failed");
    const message = refusal?.toBody().message ?? "Something went wrong on our side. Go back and try again.";
    sendPage(response.status(500), {
      refusal,
      page: <BareProblemPage status={refusal?.status} message={message} />,
    });
  };
}
