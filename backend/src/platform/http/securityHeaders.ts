import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Settings } from "../settings";

/** Helmet's headers, with `extraSources` added to the content security policy. No inline script is ever allowed. */
export function securityHeaders(
  settings: Settings,
  extraSources: Record<string, string[]> = {},
): RequestHandler {
  const isHttps = settings.publicUrl.startsWith("https:");
  return helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isHttps ? [] : null, ...extraSources } },
    strictTransportSecurity: isHttps,
    // With "no-referrer", browsers hide the Origin of our own forms too.
    referrerPolicy: { policy: "same-origin" },
  });
}
