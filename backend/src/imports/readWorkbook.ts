import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { unzipSync } from "fflate";
import { findTitles } from "./matchColumns";
import { checkSheetSize, leadingRows, type SheetRow } from "./sheetRow";

const workerFile = createRequire(import.meta.url).resolve("#workers/readWorkbook.js");
const workerHeapMb = 256;
const workerTimeoutMs = 60_000;

function unpackedSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function readSheets(bytes: Buffer): Promise<SheetRow[][]> {
  if (unpackedSize(bytes) > limits.importUnpackedBytes) throw new Refusal("import_unpacks_too_large");
  const worker = new Worker(workerFile, {
    workerData: { bytes, mostRows: limits.importRows + leadingRows },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: workerHeapMb },
  });
  try {
    const [sheets] = await once(worker, "message", { signal: AbortSignal.timeout(workerTimeoutMs) });
    if (!sheets) throw new Refusal("import_too_many_rows");
    return sheets;
  } finally {
    await worker.terminate();
  }
}

function refuse(error: unknown): never {
  if (error instanceof Refusal) throw error;
  const isOutOfMemory = (error as NodeJS.ErrnoException).code === "ERR_WORKER_OUT_OF_MEMORY";
  throw isOutOfMemory ? new Refusal("import_unpacks_too_large") : new Refusal("import_unreadable");
}

/** The rows of the first sheet that has titles we know, or else of the first that has anything. */
export async function readWorkbook(bytes: Buffer): Promise<SheetRow[]> {
  const sheets = await readSheets(bytes).catch(refuse);
  const rows = sheets.find(findTitles) ?? sheets.find((sheet) => sheet.length > 0) ?? [];
  checkSheetSize(rows.length, rows[0]?.cells.length ?? 0);
  return rows;
}
