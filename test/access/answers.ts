import type { Scene } from "./scene";
import type { RouteName } from "@studiolo/contract/routeTable";

/**
 * The status that each caller must get. `stranger` has no token, `outsider` manages another studio,
 * and `bot` is the client signed in through the studio's bot.
 */
export type Answers = Record<keyof Scene["callers"], number>;

/** `request` sets up whatever else the route needs, and returns a request that can succeed. */
export type AccessRows = Partial<
  Record<RouteName, { answers: Answers; request?(scene: Scene): object | Promise<object> }>
>;

export const anyone = (ok = 200): Answers => ({
  stranger: ok,
  client: ok,
  trainer: ok,
  manager: ok,
  outsider: ok,
  bot: ok,
});
export const anySignIn = (ok = 200): Answers => ({ ...anyone(ok), stranger: 401 });
export const emailSignIn = (ok = 200): Answers => ({ ...anySignIn(ok), bot: 403 });
export const thoseInvolved = (ok = 200): Answers => ({ ...anySignIn(ok), outsider: 404 });
export const anyClient = (ok = 200): Answers => ({ ...anySignIn(ok), trainer: 403, manager: 403 });
export const thatClient = (ok = 200): Answers => ({ ...anyClient(ok), outsider: 404 });
export const staffOnly = (ok = 200): Answers => ({ ...emailSignIn(ok), client: 403, outsider: 403 });
export const managerOnly = (ok = 200): Answers => ({ ...staffOnly(ok), trainer: 403 });
