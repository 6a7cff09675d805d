import { parse } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import type { Settings } from "../../platform/settings";

const cookieName = "studiolo_visitor";
const lifetimeMs = 365 * 24 * 60 * 60 * 1000;

function cookieOptions({ publicUrl }: Settings): CookieOptions {
  return { httpOnly: true, sameSite: "lax", secure: publicUrl.startsWith("https:"), path: "/s" };
}

export function readSiteCookie(request: Request): string | undefined {
  return parse(request.headers.cookie ?? "")[cookieName];
}

export function setSiteCookie(settings: Settings, response: Response, token: string): void {
  response.cookie(cookieName, token, { ...cookieOptions(settings), maxAge: lifetimeMs });
}

export function clearSiteCookie(settings: Settings, response: Response): void {
  response.clearCookie(cookieName, cookieOptions(settings));
}
