import { existsSync, readdirSync } from "node:fs";
import { extname } from "node:path";
import express, { Router, type RequestHandler } from "express";
import type { Settings } from "../settings";
import { securityHeaders } from "./securityHeaders";

// Expo puts a hash of the content into these names.
const hashedFile = /[.-][0-9a-f]{32}[.@]/;

/** The build compresses its large files far harder than could be done for each request. */
function preferBrotliCopies(folder: string): RequestHandler {
  const files = new Set(existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: "utf8" }) : []);
  return (request, response, next) => {
    if (files.has(`${request.path.slice(1)}.br`) && request.acceptsEncodings("br")) {
      response.type(extname(request.path)).set("Content-Encoding", "br").vary("Accept-Encoding");
      request.url = `${request.path}.br`;
    }
    next();
  };
}

/** Serves the web export. Every screen's address answers with the app's one page. */
export function webAppRouter(settings: Settings, folder: string): Router {
  const localSources = ["'self'", "blob:", "data:"];
  const connectSrc = settings.sentryOrigin ? [...localSources, settings.sentryOrigin] : localSources;
  const files = express.static(folder, {
    index: false,
    setHeaders(response, path) {
      response.setHeader(
        "Cache-Control",
        hashedFile.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  return Router()
    .use(securityHeaders(settings, { imgSrc: localSources, mediaSrc: localSources, connectSrc }))
    .use(preferBrotliCopies(folder), files)
    .get(/^[^.]*$/, (_request, response) => {
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root: folder, cacheControl: false });
    });
}
