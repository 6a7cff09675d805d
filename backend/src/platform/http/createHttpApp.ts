import { Refusal } from "@studiolo/contract/Refusal";
import express, { type Express, type Router } from "express";
import type { Feature } from "../feature";
import type { Runtime } from "../runtime";
import { answerErrors } from "./answerErrors";
import { apiRouter } from "./apiRouter";
import { compressAnswers } from "./compressAnswers";
import { openApiDocument } from "./openApiDocument";
import { paceFloods } from "./paceFloods";
import { securityHeaders } from "./securityHeaders";
import { webAppRouter } from "./webAppRouter";

export function createHttpApp(runtime: Runtime, features: Feature[], entryRoutes?: Router): Express {
  const { settings, folders } = runtime;
  const app = express().set("trust proxy", settings.trustProxy).set("etag", false);
  let description: Buffer | undefined;

  app.use(securityHeaders(settings), compressAnswers());
  if (entryRoutes) app.use(entryRoutes);
  app.get("/health", async (_request, response) => {
    await runtime.pool.query("select 1");
    response.json({ ok: true });
  });
  app.get("/openapi.json", (_request, response) => {
    description ??= Buffer.from(JSON.stringify(openApiDocument(settings.publicUrl)));
    response.type("json").send(description);
  });
  app.use(
    paceFloods(),
    apiRouter(
      runtime,
      features.flatMap((feature) => feature.handlers),
    ),
  );
  for (const { pages } of features) {
    if (pages) app.use(pages(runtime));
  }
  if (folders.webApp) app.use("/app", webAppRouter(settings, folders.webApp));
  app.get("/", (_request, response) => response.redirect("/app/"));
  app.use(() => {
    throw new Refusal("not_found", { what: "address" });
  });
  return app.use(answerErrors(runtime.log));
}
