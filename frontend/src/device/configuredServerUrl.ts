import Constants from "expo-constants";

export function configuredServerUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== "string")
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address and build again.");
  return url.replace(/\/$/, "");
}
