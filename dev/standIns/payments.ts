import { Router } from "express";
import type { StandIn } from "./StandIn";

export function paymentsStandIn(): StandIn<"payments"> {
  return { providers: {}, routes: () => Router() };
}
