import { Router } from "express";
import type { StandIn } from "./StandIn";
import type { PushPayload } from "@studiolo/contract/push";

interface SentPush {
  userId: string;
  payload: PushPayload;
}

/** An in-memory push service. Each device collects what waits under its token. */
export function pushStandIn(): StandIn<"push"> {
  const sent: SentPush[] = [];
  const waiting = new Map<string, PushPayload[]>();

  const send = async (userId: string, payload: PushPayload, tokens: string[]): Promise<void> => {
    sent.push({ userId, payload });
    for (const token of tokens) waiting.set(token, [...(waiting.get(token) ?? []), payload]);
  };
  const router = Router()
    .get("/pushes.json", (_request, response) => {
      response.json(sent);
    })
    .post("/pushes/:device/collect", (request, response) => {
      response.json(waiting.get(request.params.device) ?? []);
      waiting.delete(request.params.device);
    });
  return { providers: { push: { send } }, routes: () => router };
}
