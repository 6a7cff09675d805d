import { generateSW } from "workbox-build";

const [folder] = process.argv.slice(2);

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
