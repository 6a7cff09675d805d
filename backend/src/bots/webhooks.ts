import { timingSafeEqual } from "node:crypto";
import { botPlatforms, type BotPlatform } from "@studiolo/contract/bots/platforms";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { Router, type RequestHandler } from "express";
import { arg, prepared } from "../db/prepared";
import { bots } from "../db/tables/bots";
import { readJson } from "../platform/http/readBody";
import type { Runtime } from "../platform/runtime";
import { digest } from "../platform/secrets";
import { actOnUpdate } from "./actOnUpdate";
import { messengers } from "./botClient";
import { webhookOf } from "./botSecrets";

const botByHook = prepared((db) =>
  db
    .select()
    .from(bots)
    .where(and(eq(bots.hook, arg("hook")), eq(bots.platform, arg("platform")))),
);

function isSameSecret(given: unknown, expected: string): boolean {
  return (
    typeof given === "string" && timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)))
  );
}

function receiveUpdates(runtime: Runtime, platform: BotPlatform): RequestHandler {
  const messenger = messengers[platform];
  return async (request, response) => {
    await readJson(request, response);
    const address = { platform, hook: String(request.params.hook) };
    const { secret } = webhookOf(runtime.settings, address);
    if (!isSameSecret(messenger.secretOf(request), secret)) throw new Refusal("bot_secret_wrong");

    const update = messenger.updateOf(request.body);
    if (update) {
      const [bot] = await botByHook(runtime.db).execute(address);
      await actOnUpdate(runtime, found(bot, "bot"), update);
    }
    response.type("text").send(messenger.acknowledgement(request));
  };
}

/** Where the platforms deliver updates. Each is acknowledged only once it is stored. */
export function webhooks(runtime: Runtime): Router {
  const router = Router();
  for (const platform of botPlatforms) {
    router.post(`/webhooks/${platform}/:hook{/:confirmation}`, receiveUpdates(runtime, platform));
  }
  return router;
}
