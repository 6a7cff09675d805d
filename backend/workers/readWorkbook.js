// Runs in a thread with a memory cap of its own: a few kilobytes of XLSX can describe millions of cells.
import { Buffer } from "node:buffer";
import { parentPort, workerData } from "node:worker_threads";
import { unzipSync } from "fflate";
import readSheets from "read-excel-file/universal";

const { bytes, mostRows } = workerData;

function cellText(cell) {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");
}

function filledRows({ data }) {
  return data.flatMap((cells, index) =>
    cells.some((cell) => cell !== null) ? [{ row: index + 1, cells: cells.map(cellText) }] : [],
  );
}

/** Counting the tags takes a moment, where reading a million rows takes minutes. */
function hasTooManyRows(sheetXml) {
  const xml = Buffer.from(sheetXml.buffer, sheetXml.byteOffset, sheetXml.length);
  let position = 0;
  for (let filled = 0; filled <= mostRows; filled++) {
    const cellEnd = xml.indexOf("</c>", position);
    position = xml.indexOf("</row>", cellEnd);
    if (cellEnd < 0 || position < 0) return false;
  }
  return true;
}

const sheetFiles = unzipSync(bytes, { filter: ({ name }) => name.startsWith("xl/worksheets/") });
const isTooLong = Object.values(sheetFiles).some(hasTooManyRows);
parentPort.postMessage(isTooLong ? null : (await readSheets(bytes)).map(filledRows));
