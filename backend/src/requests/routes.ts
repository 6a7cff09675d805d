import { Refusal } from "@studiolo/contract/Refusal";
import { requestsRoutes } from "@studiolo/contract/requests/routes";
import type { InputOf } from "@studiolo/contract/route";
import { scheduleRoutes } from "@studiolo/contract/schedule/routes";
import type { Feature } from "../platform/feature";
import { read, write, type Handler } from "../platform/http/handlers";
import { createSessions } from "../schedule/createSessions";
import { updateSessions } from "../schedule/updateSessions";
import { askForSessions, askForTimeOff, askForUpdate } from "./askForChange";
import { decideRequest, recordProblem } from "./decideRequest";
import { countRequests, listRequests } from "./listRequests";

function acceptingRequests(handler: Handler): Handler {
  return { ...handler, statusOf: (answer) => ("request" in answer ? 202 : (handler.route.status ?? 200)) };
}

function recordingProblems(handler: Handler): Handler {
  return {
    ...handler,
    run: (call) =>
      handler.run(call).catch(async (error: unknown) => {
        const input = call.input as InputOf<typeof requestsRoutes.decideRequest>;
        if (error instanceof Refusal && error.status === 409) await recordProblem(call.runtime, input, error);
        throw error;
      }),
  };
}

export const requestsFeature: Feature = {
  handlers: [
    acceptingRequests(
      write(scheduleRoutes.createSessions, (tx, actor, input) =>
        actor.role === "manager" ? createSessions(tx, actor, input) : askForSessions(tx, actor, input),
      ),
    ),
    acceptingRequests(
      write(scheduleRoutes.updateSessions, (tx, actor, input) =>
        actor.role === "manager" ? updateSessions(tx, actor, input) : askForUpdate(tx, actor, input),
      ),
    ),
    write(requestsRoutes.requestTimeOff, askForTimeOff),
    read(requestsRoutes.listRequests, listRequests),
    read(requestsRoutes.countRequests, countRequests),
    recordingProblems(write(requestsRoutes.decideRequest, decideRequest)),
  ],
};
