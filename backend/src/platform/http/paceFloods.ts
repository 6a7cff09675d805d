import { setTimeout as sleep } from "node:timers/promises";
import AsyncLock from "async-lock";
import type { RequestHandler } from "express";

const mostAtOnce = 16;
const pauseMs = 12;
// Another studio still counts between two of its requests.
const companyMs = 100;

/** While other studios are being served, one that has many requests under way gets further ones in at a slow pace. */
export function paceFloods(): RequestHandler {
  const underWay = new Map<string, number>();
  const queues = new AsyncLock({ maxPending: Infinity });
  let lastCompanyAt = -Infinity;

  function count(studio: string, change: 1 | -1): number {
    if (underWay.size > 1) lastCompanyAt = performance.now();
    const total = (underWay.get(studio) ?? 0) + change;
    if (total === 0) underWay.delete(studio);
    else underWay.set(studio, total);
    return total;
  }

  return (request, response, next) => {
    const studio = /^\/(?:studios|s)\/([^/?]+)/.exec(request.url)?.[1];
    if (!studio) return next();
    response.once("close", () => count(studio, -1));
    const isFlooding = count(studio, 1) > mostAtOnce;
    if (!isFlooding || performance.now() - lastCompanyAt > companyMs) return next();
    // A caller who has hung up meanwhile needs no answer.
    void queues.acquire(studio, () => sleep(pauseMs)).then(() => request.socket.readable && next());
  };
}
