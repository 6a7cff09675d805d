import { once } from "node:events";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import type { Download } from "./handlers";

const stalledDownloadMs = 60_000;

export async function sendDownload(
  response: Response,
  mediaType: string,
  { fileName, body }: Download,
): Promise<void> {
  const file = Readable.from(body);
  try {
    // A failure before the first chunk can still be answered in words.
    await once(file, "readable");
    response.setTimeout(stalledDownloadMs);
    await pipeline(file, response.attachment(fileName).type(mediaType));
  } finally {
    // The pipeline leaves it open if the caller has already hung up.
    file.destroy();
  }
}
