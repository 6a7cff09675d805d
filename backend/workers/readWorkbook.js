// Runs in a thread with a memory cap of its own: a few kilobytes of XLSX can describe millions of cells.
import { parentPort, workerData } from "node:worker_threads";
import readSheets from "read-excel-file/universal";

function cellText(cell) {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");
}

function filledRows({ data }) {
  return data.flatMap((cells, index) =>
    cells.some((cell) => cell !== null) ? [{ row: index + 1, cells: cells.map(cellText) }] : [],
  );
}

const sheets = await readSheets(workerData);
parentPort.postMessage(sheets.map(filledRows));
