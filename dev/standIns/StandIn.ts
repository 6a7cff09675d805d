import type { Router } from "express";
import type { Providers, Runtime } from "../../backend/src/platform/runtime";

/** Takes the place of an outside service: what it hands to the server, and its own routes under `/dev`. */
export interface StandIn<Provided extends keyof Providers = never> {
  providers: Pick<Providers, Provided>;
  routes(runtime: Runtime): Router;
}
