import { setImmediate } from "node:timers/promises";
import type { Route } from "@studiolo/contract/route";
import { routes } from "@studiolo/contract/routeTable";
import { vocabulary } from "@studiolo/contract/vocabulary";
import { Router, type Request, type RequestHandler, type Response } from "express";
import { JsonText } from "../../db/JsonText";
import type { Confirm } from "../../db/writeExpecting";
import { awaitedLater } from "../awaitedLater";
import type { CallerInStudio } from "../findCaller";
import type { Runtime } from "../runtime";
import { checkAccess, findSender } from "./access";
import { sendText } from "./compressAnswers";
import type { Call, Download, Handler } from "./handlers";
import { readInput } from "./readInput";
import { sendDownload } from "./sendDownload";

async function answerOf(
  runtime: Runtime,
  handler: Handler,
  request: Request,
  response: Response,
): Promise<object> {
  const { route } = handler;
  // An early start needs its input at once. Other small bodies are read during the caller's look-up, uploads after it.
  const timeToRead = handler.startEarly ? Promise.resolve() : setImmediate();
  const smallInput = route.upload
    ? null
    : awaitedLater(timeToRead.then(() => readInput(route, request, response)));

  async function run(sender: CallerInStudio | null, confirm?: Confirm): Promise<object> {
    if (sender) checkAccess(route, request, sender);
    response.locals.words = sender?.studio ? vocabulary[sender.studio.field] : undefined;
    const input = await (smallInput ?? readInput(route, request, response));
    return (await handler.run({ runtime, request, input, confirm, ...sender } as Call<Route>)) as object;
  }

  if (route.access === "public") return run(null);
  return handler.startEarly?.(runtime.db, request, run) ?? run(await findSender(runtime.db, request));
}

function serve(runtime: Runtime, handler: Handler): RequestHandler {
  const { route } = handler;
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const answer = await answerOf(runtime, handler, request, response);

    if (route.download) return sendDownload(response, route.download, answer as Download);
    response.status(handler.statusOf?.(answer) ?? route.status ?? 200);
    sendText(response, "json", answer instanceof JsonText ? answer.text : JSON.stringify(answer));
  };
}

/** "/studios/:studioId/sessions/:sessionId" belongs to "sessions", and "/me/notices" to "me". */
function resourceOf(path: string): string {
  const [, first = "", , third] = path.split("/");
  return (first === "studios" && third) || first;
}

/** Binds each declared route to its handler. Express tries routes one by one, so each resource has its own router. */
export function apiRouter(runtime: Runtime, handlers: Handler[]): RequestHandler {
  const routers = new Map<string, Router>();
  for (const [name, route] of Object.entries<Route>(routes)) {
    const handler = handlers.find((candidate) => candidate.route === route);
    if (!handler) throw new Error(`The route ${name} has no handler`);
    const router = routers.get(resourceOf(route.path)) ?? Router();
    router[route.method.toLowerCase() as Lowercase<Route["method"]>](route.path, serve(runtime, handler));
    routers.set(resourceOf(route.path), router);
  }
  if (handlers.length !== Object.keys(routes).length) throw new Error("Two routes share a name or a handler");

  return (request, response, next) => {
    const router = routers.get(resourceOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
