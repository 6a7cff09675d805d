import { brotliCompressSync, constants } from "node:zlib";
import compression from "compression";
import type { RequestHandler, Response } from "express";

const threshold = 8 * 1024;
// About a millisecond's work. More would hold other requests up.
const mostBytesAtOnce = 512 * 1024;
// The default levels take twice as long, and save a tenth more.
const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

export function compressAnswers(): RequestHandler {
  return compression({ threshold, brotli, level: constants.Z_BEST_SPEED });
}

/** Compresses a text of everyday size in place: the way to the thread pool and back takes longer than the work. */
export function sendText(response: Response, type: "json" | "html", text: string): void {
  const body = Buffer.from(text);
  const isEverydaySize = body.length >= threshold && body.length <= mostBytesAtOnce;
  response.type(type);
  if (isEverydaySize && response.req.acceptsEncodings("br")) {
    response.set("Content-Encoding", "br").send(brotliCompressSync(body, brotli));
  } else {
    response.send(body);
  }
}
