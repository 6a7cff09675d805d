const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A production bundle that reaches for one of these folders fails to build.
const outOfBounds = ["dev", "test", "bench"].map((name) => {
  const folder = path.join(__dirname, "..", name, path.sep);
  return new RegExp(`^${folder.replace(/\W/g, "\\$&")}`);
});
config.resolver.blockList = outOfBounds.concat(config.resolver.blockList);

// The web build has the app's configuration compiled in, and Metro's cache would keep an old DSN.
config.cacheVersion += process.env.SENTRY_DSN ?? "";

module.exports = config;
