import { readdir, readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";
import { generateSW } from "workbox-build";

const [folder] = process.argv.slice(2);

// Brotli's best level saves a fifth more than the server could while it answers.
const largeFiles = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|ttf)$/.test(name));
await Promise.all(
  largeFiles.map(async (name) => {
    const packed = await promisify(brotliCompress)(await readFile(`${folder}/${name}`));
    await writeFile(`${folder}/${name}.br`, packed);
  }),
);

const { count, warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico}", "manifest.json"],
  // Workbox would skip node_modules, under which Expo puts the fonts.
  globIgnores: ["**/sentry-*.js"],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: "index.html",
  swDest: `${folder}/sw.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
console.log(`The service worker keeps ${count} files for use offline.`);
