import { parse } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import type { Settings } from "../../platform/settings";

const cookieName = "studiolo_visitor";
export const cookieLifetimeMin = 365 * 24 * 60;

function cookieOptions({ publicUrl }: Settings): CookieOptions {
  return { httpOnly: true, sameSite: "lax", secure: publicUrl.startsWith("https:"), path: "/s" };
}

export function readSiteCookie(request: Request): string | undefined {
  return parse(request.headers.cookie ?? "")[cookieName];
}

export function setSiteCookie(settings: Settings, response: Response, token: string): void {
  response.cookie(cookieName, token, { ...cookieOptions(settings), maxAge: cookieLifetimeMin * 60_000 });
}

export function clearSiteCookie(settings: Settings, response: Response): void {
  response.clearCookie(cookieName, cookieOptions(settings));
}
