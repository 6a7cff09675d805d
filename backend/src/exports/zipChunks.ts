import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import type { Download } from "../platform/http/handlers";

/** Packs the files as they are read, so that no more than a page is ever in memory. */
export async function* zipChunks(files: AsyncIterable<Download>): AsyncIterable<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  for await (const { fileName, body } of files) {
    const entry = fileName.endsWith(".jpg")
      ? new ZipPassThrough(fileName)
      : new ZipDeflate(fileName, { level: 1 });
    zip.add(entry);
    for await (const chunk of body) {
      entry.push(Buffer.from(chunk));
      yield* packed.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}
