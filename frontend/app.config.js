const path = require("node:path");
const { version } = require("./package.json");

// Relative to the folder that Expo runs in, so that the dev entry can share this file.
const asset = (name) => `./${path.relative(process.cwd(), path.join(__dirname, "assets", name))}`;
const navy = "#1B3B6F";
const appId = process.env.APP_ID || "app.studiolo";
const buildNumber = process.env.BUILD_NUMBER || "1";

const reasons = {
  calendar: "Studiolo adds your bookings to your calendar, and moves or removes them when they change.",
  camera: "Studiolo uses the camera to take photos for your studio's website.",
  faceId: "Studiolo uses Face ID to unlock the app.",
  photos: "Studiolo adds the picture that you pick to your studio's website.",
};

// Expo's template and the libraries declare these, and the app uses none of them.
const blockedPermissions = [
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "RECORD_AUDIO",
].map((name) => `android.permission.${name}`);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Studiolo",
  slug: "studiolo",
  scheme: "studiolo",
  version,
  userInterfaceStyle: "light",
  icon: asset("icon.png"),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: asset("mark.png"),
      monochromeImage: asset("mark.png"),
      backgroundColor: navy,
    },
    // A backup would carry clients' names, and one phone's calendar event ids, to another phone.
    allowBackup: false,
    blockedPermissions,
  },
  web: { output: "single", favicon: asset("favicon.png"), themeColor: navy },
  plugins: [
    "expo-font",

    "expo-quick-actions",
    ["expo-calendar", { calendarPermission: reasons.calendar, remindersPermission: false }],
    [
      "expo-camera",
      { cameraPermission: reasons.camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      { photosPermission: reasons.photos, cameraPermission: reasons.camera, microphonePermission: false },
    ],
    ["expo-local-authentication", { faceIDPermission: reasons.faceId }],
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: asset("notification.png"), color: navy }],
    ["expo-secure-store", { faceIDPermission: reasons.faceId }],
    ["expo-splash-screen", { image: asset("mark.png"), imageWidth: 220, backgroundColor: navy }],
    // This plugin only uploads source maps, and fails a build that cannot.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
  ],
  experiments: { baseUrl: "/app" },
  extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};
