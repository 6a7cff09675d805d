import which from "which";
import { StartupError } from "../backend/src/platform/StartupError";

export async function chromiumPath(): Promise<string> {
  const { CHROMIUM_PATH } = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : ["chromium", "chromium-browser", "google-chrome"]) {
    const path = await which(name, { nothrow: true });
    if (path) return path;
  }
  throw new StartupError("Chromium was not found: install it, or set CHROMIUM_PATH to its program.");
}
