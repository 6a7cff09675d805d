const kilobyte = 1024;
const megabyte = 1024 * kilobyte;

export const limits = {
  bodyBytes: 256 * kilobyte,
  nameLength: 200,
  textLength: 4000,
  shortestSessionMin: 5,
  longestSessionMin: 24 * 60,
  longestCleanupMin: 240,
  capacity: 1000,
  seriesLength: 200,
  rangeDays: 62,
  pageRows: 200,
  amount: 2_000_000_000,
  photoBytes: 15 * megabyte,
  photoPixels: 60_000_000,
  photosPerStudio: 300,
  importBytes: 20 * megabyte,
  importUnpackedBytes: 100 * megabyte,
  importRows: 50_000,
  importColumns: 250,
} as const;
