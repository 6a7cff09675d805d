import type { Router } from "express";
import type { Handler } from "./http/handlers";
import type { JobDefinition } from "./jobs";
import type { Runtime } from "./runtime";

/** What one area adds to the server. */
export interface Feature {
  handlers: Handler[];
  jobs?: JobDefinition<never>[];
  /** Pages and webhooks, which are no part of the JSON API. */
  pages?: (runtime: Runtime) => Router;
}
