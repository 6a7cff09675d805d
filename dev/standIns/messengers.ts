import { Router } from "express";
import type { StandIn } from "./StandIn";

export function messengersStandIn(serverUrl: string): StandIn<"messengerRoots"> {
  const messengerRoots = { telegram: `${serverUrl}/dev/telegram`, vk: `${serverUrl}/dev/vk` };
  return { providers: { messengerRoots }, routes: () => Router() };
}
