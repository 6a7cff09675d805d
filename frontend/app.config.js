const path = require("node:path");

// Relative to the folder that Expo runs in, so that the dev entry can share this file.
const asset = (name) => `./${path.relative(process.cwd(), path.join(__dirname, "assets", name))}`;
const navy = "#1B3B6F";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Studiolo",
  slug: "studiolo",
  scheme: "studiolo",
  version: "0.1.0",
  userInterfaceStyle: "light",
  icon: asset("icon.png"),
  ios: { bundleIdentifier: "app.studiolo", supportsTablet: true },
  android: {
    package: "app.studiolo",
    adaptiveIcon: { foregroundImage: asset("mark.png"), backgroundColor: navy },
  },
  web: { output: "single", favicon: asset("favicon.png"), themeColor: navy },
  plugins: [
    "expo-font",
    "expo-localization",
    "expo-secure-store",
    ["expo-splash-screen", { image: asset("mark.png"), imageWidth: 220, backgroundColor: navy }],
  ],
  experiments: { baseUrl: "/app" },
  extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL },
};
